import { familyOf, type Family } from '@paintjar/core';
import { useTables } from './useTables';

/** For components that are first drawn while the family is ready. */
export function useFamily(): Family {
  const family = familyOf(useTables('families'));
  if (!family) throw new Error('useFamily was called before the family was ready');
  return family;
}
