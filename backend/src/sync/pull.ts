import { TABLE_NAMES, type Patch, type PullPage } from '@paintjar/core';
import { ApiError } from '../common/api-error';
import type { Prisma } from '../generated/prisma/client';
import { selectRows } from './columns';
import { formatCursor, parseCursor, type Cursor } from './cursor';
import { deletedParts, rowsPart, Statement, type Part } from './statement';

const PAGE_ROWS = 2000;

interface PageBounds {
  head: string;
  /** The page's highest version. */
  last: number;
}

type Paging = Pick<PullPage, 'cursor' | 'more' | 'progress'>;

const ON_PAGE = 'version > (SELECT since FROM page) AND version <= (SELECT last FROM page)';

const PAGE_PARTS = [
  `SELECT 'extra', 'page', to_json(page)::text FROM page`,
  ...TABLE_NAMES.map((table) => rowsPart(table, selectRows(table, ON_PAGE))),
  deletedParts(`SELECT * FROM deletions WHERE "userId" = $1::uuid AND ${ON_PAGE}`),
];

/** Finds where the page ends by merging the tables' version indexes. It finds no page for a cursor of lost history. */
function selectBounds(statement: Statement, { version, anchor }: Cursor): string {
  const since = statement.bind(version, 'bigint');
  const versions = [...TABLE_NAMES, 'deletions'].map(
    (table) =>
      `(SELECT version FROM "${table}" WHERE "userId" = $1::uuid AND version > ${since}
        ORDER BY version LIMIT ${PAGE_ROWS + 1})`,
  );
  const firstLeftOut = `SELECT version FROM (${versions.join(' UNION ALL ')}) v ORDER BY 1 OFFSET ${PAGE_ROWS} LIMIT 1`;
  const isKnown = anchor
    ? `(SELECT stamp = ${statement.bind(anchor.stamp, 'bigint')} AND version >= ${since} FROM "appliedChanges"
        WHERE "userId" = $1::uuid AND id = ${statement.bind(anchor.changeId, 'uuid')})`
    : 'true';
  return `
    SELECT head, ${since} AS since,
      coalesce(CASE WHEN version - ${since} > ${PAGE_ROWS} THEN (${firstLeftOut}) - 1 END, version) AS last
    FROM users WHERE id = $1::uuid AND ${isKnown}`;
}

function pagingAfter({ version, origin = version }: Cursor, { head, last }: PageBounds): Paging {
  const newest = parseCursor(head);
  if (last === newest.version) return { cursor: head, more: false };
  const start = Math.min(origin, version);
  return {
    cursor: formatCursor({ version: last, anchor: newest.anchor, origin: start }),
    more: true,
    progress: (last - start) / (newest.version - start),
  };
}

/** The rows stay the text that PostgreSQL built: parsing and printing them again would double a download's cost. */
function pageJson(paging: Paging, parts: readonly Part[]): string {
  const tablesOf = (wanted: keyof Patch): string =>
    parts.flatMap(({ section, name, json }) => (section === wanted ? `"${name}":${json}` : [])).join();
  const fields = JSON.stringify({ ...paging, now: new Date().toISOString() }).slice(1, -1);
  return `{${fields},"rows":{${tablesOf('rows')}},"deleted":{${tablesOf('deleted')}}}`;
}

export function emptyPageJson(cursor: string): string {
  return pageJson({ cursor, more: false }, []);
}

/** One statement, so the whole page comes from one snapshot. */
export async function readPageJson(db: Prisma.TransactionClient, userId: string, since: string): Promise<string> {
  const cursor = parseCursor(since);
  const statement = new Statement(db, userId);
  const parts = await statement.read(PAGE_PARTS, `WITH page AS MATERIALIZED (${selectBounds(statement, cursor)})`);
  const bounds = parts.find(({ section }) => section === 'extra');
  if (!bounds) throw new ApiError('cursorGone');
  return pageJson(pagingAfter(cursor, JSON.parse(bounds.json) as PageBounds), parts);
}
