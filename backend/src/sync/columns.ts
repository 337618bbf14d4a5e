import type { FieldOf, TableName } from '@paintjar/core';
import { Prisma } from '../generated/prisma/client';

/** The compiler checks here that the schema has a column for every field of every synced row. */
const COLUMNS = {
  families: Prisma.FamilyScalarFieldEnum,
  scores: Prisma.ScoreScalarFieldEnum,
  children: Prisma.ChildScalarFieldEnum,
  jars: Prisma.JarScalarFieldEnum,
  paintStyles: Prisma.PaintStyleScalarFieldEnum,
  questlines: Prisma.QuestlineScalarFieldEnum,
  paintings: Prisma.PaintingScalarFieldEnum,
  milestones: Prisma.MilestoneScalarFieldEnum,
  deposits: Prisma.DepositScalarFieldEnum,
  chores: Prisma.ChoreScalarFieldEnum,
  choreCompletions: Prisma.ChoreCompletionScalarFieldEnum,
  jarTransactions: Prisma.JarTransactionScalarFieldEnum,
  allowances: Prisma.AllowanceScalarFieldEnum,
  interestSettings: Prisma.InterestSettingScalarFieldEnum,
  lessonProgress: Prisma.LessonProgressScalarFieldEnum,
  scoreEvents: Prisma.ScoreEventScalarFieldEnum,
} satisfies { [T in TableName]: Record<FieldOf<T> | 'userId' | 'version', string> };

/** The fields of a row as devices know it. */
export function fieldsOf(table: TableName): string[] {
  return Object.keys(COLUMNS[table]).filter((column) => column !== 'userId' && column !== 'version');
}

/** The name of every instant ends in "At". PostgreSQL's JSON would print it in another form than `toISOString`. */
function wireValue(field: string): string {
  return field.endsWith('At')
    ? `to_char("${field}" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${field}"`
    : `"${field}"`;
}

/** Selects the account's rows that meet a condition, in their wire form. */
export function selectRows(table: TableName, condition = 'true'): string {
  return `SELECT ${fieldsOf(table).map(wireValue).join(', ')} FROM "${table}" WHERE "userId" = $1::uuid AND ${condition}`;
}
