import type { z } from 'zod';
import type { Instant } from '../calendar/days';
import { cashRules } from '../cash/cashRules';
import { choreRules } from '../chores/choreRules';
import { markRules } from '../chores/markRules';
import { childRules } from '../family/childRules';
import { familyRules } from '../family/familyRules';
import { jarRules } from '../jars/jarRules';
import { paintingRules } from '../paintings/paintingRules';
import { paymentRules } from '../payments/paymentRules';
import { depositRules } from '../questlines/depositRules';
import { questlineRules } from '../questlines/questlineRules';
import { lessonRules } from '../score/lessonRules';

export const RULES = {
  ...familyRules,
  ...childRules,
  ...jarRules,
  ...cashRules,
  ...questlineRules,
  ...depositRules,
  ...paintingRules,
  ...choreRules,
  ...markRules,
  ...paymentRules,
  ...lessonRules,
};

export type ChangeKind = keyof typeof RULES;
export type ChangeData<Kind extends ChangeKind> = z.input<(typeof RULES)[Kind]['schema']>;

/** What a person did, before it is given an id and a time. */
export type Intent = { [Kind in ChangeKind]: { kind: Kind; data: ChangeData<Kind> } }[ChangeKind];

export type Change = Intent & {
  id: string;
  at: Instant;
  /** The currency in which its amounts were typed. */
  currency: string;
};
