import { randomInt } from 'node:crypto';
import { TABLE_NAMES, type Patch, type Row, type TableName } from '@paintjar/core';
import { fieldsOf } from './columns';
import { formatCursor } from './cursor';
import { forEachId, type Statement } from './statement';

function deleteById(table: string, ids: string, condition = 'true'): string {
  const lookup = `SELECT ctid AS place FROM "${table}" WHERE "userId" = $1::uuid AND id = wanted AND ${condition}`;
  return `DELETE FROM "${table}" WHERE ctid = ANY (ARRAY(${forEachId(ids, lookup)}))`;
}

function writeRows(statement: Statement, table: TableName, rows: readonly Row[], afterVersion: number): string[] {
  const columns = fieldsOf(table).map((field) => `"${field}"`);
  const edits = ['version', ...columns.filter((column) => column !== '"id"')];
  return [
    `INSERT INTO "${table}" ("userId", version, ${columns.join(', ')})
     SELECT $1::uuid, ${statement.bind(afterVersion, 'bigint')} + ordinality, ${columns.join(', ')}
     FROM json_populate_recordset(NULL::"${table}", ${statement.bindJson(rows)}) WITH ORDINALITY
     ON CONFLICT ("userId", id) DO UPDATE SET ${edits.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    // A row that comes back under an id that was deleted must not be pulled as both.
    deleteById('deletions', statement.bindIds(rows.map(({ id }) => id)), `"tableName" = '${table}'`),
  ];
}

function deleteRows(statement: Statement, table: TableName, ids: readonly string[], afterVersion: number): string[] {
  const boundIds = statement.bindIds(ids);
  return [
    deleteById(table, boundIds),
    `INSERT INTO deletions ("userId", id, "tableName", version)
     SELECT $1::uuid, id, '${table}', ${statement.bind(afterVersion, 'bigint')} + place
     FROM unnest(${boundIds}) WITH ORDINALITY gone (id, place)
     ON CONFLICT ("userId", id, "tableName") DO UPDATE SET version = excluded.version`,
  ];
}

function recordPush(statement: Statement, changeIds: readonly string[], version: number): string[] {
  const anchor = { changeId: changeIds[changeIds.length - 1], stamp: randomInt(2 ** 31) };
  const boundVersion = statement.bind(version, 'bigint');
  return [
    `INSERT INTO "appliedChanges" ("userId", id, version, stamp)
     SELECT $1::uuid, unnest(${statement.bindIds(changeIds)}), ${boundVersion}, ${statement.bind(anchor.stamp, 'int')}`,
    `UPDATE users SET version = ${boundVersion}, head = ${statement.bind(formatCursor({ version, anchor }), 'text')}
     WHERE id = $1::uuid`,
  ];
}

/**
 * Writes what the applied changes did, in one statement. Every row and marker takes a version of its own, so that a
 * page can end anywhere, even inside a change that touched all of a family's history.
 */
export function savePush(
  statement: Statement,
  patch: Patch,
  changeIds: readonly string[],
  versionBefore: number,
): Promise<void> {
  const steps: string[] = [];
  let version = versionBefore;
  for (const table of TABLE_NAMES) {
    const rows = patch.rows[table] ?? [];
    if (rows.length > 0) steps.push(...writeRows(statement, table, rows, version));
    version += rows.length;

    const deleted = patch.deleted[table] ?? [];
    if (deleted.length > 0) steps.push(...deleteRows(statement, table, deleted, version));
    version += deleted.length;
  }
  return statement.write([...steps, ...recordPush(statement, changeIds, version + changeIds.length)]);
}
