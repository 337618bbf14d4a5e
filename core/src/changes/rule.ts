import type { z } from 'zod';
import type { Day, Instant } from '../calendar/days';
import type { Family } from '../model/rows';
import type { Books } from './books';

export interface RuleContext {
  books: Books;
  /** The change's id. */
  id: string;
  at: Instant;
  userId: string;
  /** Reading this or `today` refuses the change where there is no family yet. */
  readonly family: Family;
  readonly today: Day;
}

export interface Rule<Schema extends z.ZodType = z.ZodType> {
  schema: Schema;
  apply(context: RuleContext, data: z.output<Schema>): void;
}

export function rule<Schema extends z.ZodType>(schema: Schema, apply: Rule<Schema>['apply']): Rule<Schema> {
  return { schema, apply };
}
