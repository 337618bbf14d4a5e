import type * as Rows from './rows';

export interface RowOf {
  families: Rows.Family;
  scores: Rows.Score;
  children: Rows.Child;
  jars: Rows.Jar;
  paintStyles: Rows.PaintStyle;
  questlines: Rows.Questline;
  paintings: Rows.Painting;
  milestones: Rows.Milestone;
  deposits: Rows.Deposit;
  chores: Rows.Chore;
  choreCompletions: Rows.ChoreCompletion;
  jarTransactions: Rows.JarTransaction;
  allowances: Rows.Allowance;
  interestSettings: Rows.InterestSetting;
  lessonProgress: Rows.LessonProgress;
  scoreEvents: Rows.ScoreEvent;
}

export type TableName = keyof RowOf;
export type Row = RowOf[TableName];
export type FieldOf<T extends TableName> = keyof RowOf[T] & string;

/** Which rows of a table belong to a set: all, none, or those with one value in one field. */
export type Membership<Field extends string = string> = 'all' | 'none' | { field: Field; value: string | boolean };

export interface TableLayout<Field extends string = string> {
  /** The rows that every rule has at hand. A rule asks for any other by name. */
  working: Membership<Field>;
  /** The rows in the phone's current state. They include the working rows. */
  current: Membership<Field>;
  /** The order of the phone's history, for a table that is not wholly current. A row never changes these fields. */
  historyOrder?: readonly Field[];
}

const ALWAYS = { working: 'all', current: 'all' } as const;
const ON_DEMAND = { working: 'none', current: 'all' } as const;
const HISTORY = { working: 'none', current: 'none' } as const;
const ACTIVE_CHORES = { field: 'active', value: true } as const;
const PENDING_MARKS = { field: 'state', value: 'pending' } as const;

/** Every synced table, parents before the tables that refer to them. */
export const TABLES: Record<TableName, TableLayout> = {
  families: ALWAYS,
  scores: ALWAYS,
  children: ALWAYS,
  jars: ALWAYS,
  paintStyles: ON_DEMAND,
  questlines: { working: { field: 'status', value: 'active' }, current: 'all' },
  paintings: ON_DEMAND,
  milestones: ON_DEMAND,
  deposits: { ...HISTORY, historyOrder: ['questlineId', 'createdAt', 'isMatch', 'id'] },
  chores: { working: ACTIVE_CHORES, current: ACTIVE_CHORES, historyOrder: ['id'] },
  choreCompletions: { working: PENDING_MARKS, current: PENDING_MARKS, historyOrder: ['choreId', 'period'] },
  jarTransactions: { ...HISTORY, historyOrder: ['childId', 'createdAt', 'entryId', 'step'] },
  allowances: ALWAYS,
  interestSettings: ALWAYS,
  lessonProgress: ON_DEMAND,
  scoreEvents: { ...HISTORY, historyOrder: ['createdAt', 'id'] },
} satisfies { [T in TableName]: TableLayout<FieldOf<T>> };

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export function fieldOf(row: Row, field: string): unknown {
  return (row as unknown as Record<string, unknown>)[field];
}

export function isMember(membership: Membership, row: Row): boolean {
  return typeof membership === 'string' ? membership === 'all' : fieldOf(row, membership.field) === membership.value;
}
