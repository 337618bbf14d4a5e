import {
  applyPatch,
  EMPTY_STATE,
  TABLE_NAMES,
  TABLES,
  type FamilyState,
  type Patch,
  type RowQuery,
  type TableName,
} from '@paintjar/core';
import { selectRows } from './columns';
import { deletedParts, forEachId, rowsPart, type Part, type Statement } from './statement';

const WORKING_ROWS = TABLE_NAMES.flatMap((table) => {
  const { working } = TABLES[table];
  if (working === 'none') return [];
  return rowsPart(table, selectRows(table, working === 'all' ? undefined : `"${working.field}" = '${working.value}'`));
});

function gather(parts: readonly Part[]): Patch & { extra: Record<string, unknown[] | undefined> } {
  const sections: Record<Part['section'], Record<string, unknown[]>> = { rows: {}, deleted: {}, extra: {} };
  for (const { section, name, json } of parts) {
    sections[section][name] = (sections[section][name] ?? []).concat(JSON.parse(json));
  }
  return sections;
}

/** The rows that every rule has at hand, and which of the given changes were applied before. */
export async function loadWorkingState(
  statement: Statement,
  changeIds: readonly string[],
): Promise<{ state: FamilyState; appliedIds: ReadonlySet<unknown> }> {
  const applied = forEachId(
    statement.bindIds(changeIds),
    'SELECT id FROM "appliedChanges" WHERE "userId" = $1::uuid AND id = wanted',
  );
  const appliedPart = `SELECT 'extra', 'applied', json_agg(id)::text FROM (${applied}) a HAVING count(*) > 0`;
  const { extra, ...patch } = gather(await statement.read([...WORKING_ROWS, appliedPart]));
  return { state: applyPatch(EMPTY_STATE, patch), appliedIds: new Set(extra.applied) };
}

function selectsFor(statement: Statement, table: TableName, queries: readonly RowQuery[]): string[] {
  const valuesByField = new Map<string, Set<string>>();
  for (const { where } of queries) {
    if (!where) return [selectRows(table)];
    valuesByField.set(where.field, (valuesByField.get(where.field) ?? new Set<string>()).add(where.value));
  }
  return [...valuesByField].map(([field, values]) =>
    forEachId(statement.bindIds([...values]), selectRows(table, `"${field}" = wanted`)),
  );
}

/** Answers all that the rules asked for in one round trip. */
export async function loadRows(statement: Statement, queries: readonly RowQuery[]): Promise<Patch> {
  const rows = TABLE_NAMES.flatMap((table) => {
    const ofTable = queries.filter((query) => query.table === table);
    return selectsFor(statement, table, ofTable).map((select) => rowsPart(table, select));
  });
  const ids = queries.flatMap(({ where }) => (where?.field === 'id' ? where.value : []));
  const markers = forEachId(
    statement.bindIds(ids),
    'SELECT * FROM deletions WHERE "userId" = $1::uuid AND id = wanted',
  );
  return gather(await statement.read([...rows, deletedParts(markers)]));
}
