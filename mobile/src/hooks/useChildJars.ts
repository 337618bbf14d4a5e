import type { FamilyState } from '@paintjar/core';
import { useFamilySelector } from './useTables';

/** The `jars` table filtered to `childId`, so that a change to another child's jars causes no render. */
export function useChildJars(childId: string): Pick<FamilyState, 'jars'> {
  const jars = useFamilySelector((state) =>
    Object.fromEntries(Object.entries(state.jars).filter(([, jar]) => jar.childId === childId)),
  );
  return { jars };
}
