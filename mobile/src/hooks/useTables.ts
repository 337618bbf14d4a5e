import type { FamilyState, TableName } from '@paintjar/core';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useFamilyStore } from '../stores/familyStore';

function pick<T extends TableName>(state: FamilyState, tables: T[]): Pick<FamilyState, T> {
  return Object.fromEntries(tables.map((table) => [table, state[table]])) as Pick<FamilyState, T>;
}

/**
 * The current rows of some tables. The component renders again only when one of them changes. When the family closes,
 * a screen that is still on its way out keeps the rows that it had.
 */
export function useTables<T extends TableName>(...tables: T[]): Pick<FamilyState, T> {
  const live = useFamilyStore(useShallow(({ state }) => pick(state, tables)));
  const isReady = useFamilyStore(({ phase }) => phase === 'ready');
  const [lastReady, setLastReady] = useState(live);
  if (isReady && lastReady !== live) setLastReady(live);
  return isReady ? live : lastReady;
}
