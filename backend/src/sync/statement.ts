import type { Patch, TableName } from '@paintjar/core';
import type { Prisma } from '../generated/prisma/client';

/** One line of a read's result: a piece of a patch, or something else that the read brings along. */
export interface Part {
  section: keyof Patch | 'extra';
  name: string;
  json: string;
}

/**
 * One round trip on behalf of an account, whose id is `$1`. Its text is put together from the names of tables and
 * fields alone. Whatever a device sent goes through `bind`.
 */
export class Statement {
  private readonly values: unknown[];

  constructor(
    private readonly db: Prisma.TransactionClient,
    userId: string,
  ) {
    this.values = [userId];
  }

  bind(value: string | number | null, type: string): string {
    return `$${this.values.push(value)}::${type}`;
  }

  bindJson(value: unknown): string {
    return this.bind(JSON.stringify(value), 'json');
  }

  /** Takes checked UUIDs. As one literal they spare Prisma a look at each of what may be 100,000. */
  bindIds(ids: readonly string[]): string {
    return this.bind(`{${ids.join()}}`, 'uuid[]');
  }

  read(selects: readonly string[], prefix = ''): Promise<Part[]> {
    const sql = `${prefix} SELECT * FROM (${selects.join(' UNION ALL ')}) parts (section, name, "json")`;
    return this.db.$queryRawUnsafe<Part[]>(sql, ...this.values);
  }

  async write(steps: readonly string[]): Promise<void> {
    const sql = `WITH ${steps.map((step, index) => `step${index} AS (${step})`).join(', ')} SELECT 1`;
    await this.db.$executeRawUnsafe(sql, ...this.values);
  }
}

export function rowsPart(table: TableName, select: string): string {
  return `SELECT 'rows', '${table}', json_agg(r)::text FROM (${select}) r HAVING count(*) > 0`;
}

export function deletedParts(markers: string): string {
  return `SELECT 'deleted', "tableName", json_agg(id)::text FROM (${markers}) d GROUP BY "tableName"`;
}

/**
 * Runs a select once for each id, which it knows as `wanted`. OFFSET 0 keeps that an index lookup: for `= ANY`,
 * PostgreSQL plans with the average account in mind and may read all of a large one's rows.
 */
export function forEachId(ids: string, select: string): string {
  return `SELECT found.* FROM unnest(${ids}) wanted, LATERAL (${select} OFFSET 0) found`;
}
