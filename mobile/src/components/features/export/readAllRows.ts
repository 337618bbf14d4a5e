import { TABLES, type RowOf, type TableName } from '@paintjar/core';
import { readHistory, useFamilyStore } from '../../../stores/familyStore';

export type FamilyRows = { [Table in TableName]: RowOf[Table][] };

/** Returns every row of `tables`, unsent changes included. */
export async function readAllRows<Table extends TableName>(tables: readonly Table[]): Promise<Pick<FamilyRows, Table>> {
  const historyTables = tables.filter((table) => TABLES[table].historyOrder);
  // The reads are queued together, so that no sync commits between two tables.
  const historyEntries = await Promise.all(
    historyTables.map(async (table) => [table, (await readHistory(table)).reverse()]),
  );
  const { state } = useFamilyStore.getState();
  const currentEntries = tables.map((table) => [table, Object.values(state[table])]);
  return Object.fromEntries([...currentEntries, ...historyEntries]) as Pick<FamilyRows, Table>;
}
