import type { FamilyState, TableName } from '@paintjar/core';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useFamilyStore } from '../stores/familyStore';
import type { FamilyReport } from '../sync/reports';

function pick<T extends TableName>(state: FamilyState, tables: T[]): Pick<FamilyState, T> {
  return Object.fromEntries(tables.map((table) => [table, state[table]])) as Pick<FamilyState, T>;
}

/** When the family closes, a screen that is still on its way out keeps the rows that it had. */
function lastReadyState(): (report: FamilyReport) => FamilyState {
  let lastReady: FamilyState | undefined;
  return ({ phase, state }) => {
    if (phase === 'ready') lastReady = state;
    return lastReady ?? state;
  };
}

/** The component renders again only when the result of `selector` changes, compared shallowly. */
export function useFamilySelector<Selection>(selector: (state: FamilyState) => Selection): Selection {
  const [getState] = useState(lastReadyState);
  return useFamilyStore(useShallow((report) => selector(getState(report))));
}

/** The current rows of some tables. The component renders again only when one of them changes. */
export function useTables<T extends TableName>(...tables: T[]): Pick<FamilyState, T> {
  return useFamilySelector((state) => pick(state, tables));
}
