import type { Child } from '@paintjar/core';
import { useTables } from '../../../hooks/useTables';

export function useChild(childId: string | null): Child | undefined {
  const { children } = useTables('children');
  return childId ? children[childId] : undefined;
}
