import type { Day, Instant } from '../calendar/days';
import type { SceneId } from '../paintings/catalogue';

export interface Family {
  id: string;
  ownerUserId: string;
  name: string;
  currency: string;
  timeZone: string;
  pinHash: string;
  pinResetAt: Instant | null;
  createdAt: Instant;
}

/** The running total of a family's score events. It shares the family's id. */
export interface Score {
  id: string;
  points: number;
  firstWeek: Day | null;
  /** How many deposits each week holds, from `firstWeek` on. */
  weeklyDeposits: number[];
}

export interface Child {
  id: string;
  familyId: string;
  name: string;
  birthYear: number | null;
  colour: string;
  spendPercent: number;
  sharePercent: number;
  pausedFrom: Day | null;
  /** The last day of the holiday; null while it is open-ended. */
  pausedUntil: Day | null;
  /** Outlives a stopped allowance, so that starting again never pays twice in one week. */
  lastAllowanceOn: Day | null;
  createdAt: Instant;
}

/** Money that the app has added and the parent has yet to hand over as cash. */
export interface Owing {
  owedMinor: number;
  /** All that was ever owed. It only grows, so a payday can name the point up to which it paid. */
  promisedMinor: number;
}

export const JAR_KINDS = ['save', 'spend', 'share'] as const;
export type JarKind = (typeof JAR_KINDS)[number];

export interface Jar extends Owing {
  id: string;
  childId: string;
  kind: JarKind;
  balanceMinor: number;
  cashMovedAt: Instant | null;
  lastCountId: string | null;
}

export type JarTransactionKind =
  'add' | 'spend' | 'give' | 'move' | 'chore' | 'allowance' | 'interest' | 'questline' | 'correction';

/** One step of an entry: a move has two, and a split payment up to five. */
export interface JarTransaction {
  id: string;
  jarId: string;
  childId: string;
  amountMinor: number;
  /** The part of the amount that was owed instead of cash, with the same sign. */
  owedMinor: number;
  kind: JarTransactionKind;
  note: string | null;
  createdAt: Instant;
  /** The id of the entry's first step. */
  entryId: string;
  step: number;
  steps: number;
  otherJar: JarKind | null;
  isUndone: boolean;
  isReversal: boolean;
  choreId: string | null;
  period: string | null;
  questlineId: string | null;
  depositId: string | null;
}

export type QuestlineStatus = 'active' | 'completed' | 'archived';

export interface Questline extends Owing {
  id: string;
  familyId: string;
  /** The child whose own goal this is, if any. */
  childId: string | null;
  title: string;
  targetMinor: number;
  savedMinor: number;
  targetDate: Day | null;
  status: QuestlineStatus;
  styleId: string;
  paintingId: string;
  matchPercent: number;
  /** The highest milestone ever reached, or 0. */
  bestMilestone: number;
  /** The score event that this goal holds for its completion. */
  awardId: string | null;
  createdAt: Instant;
  completedAt: Instant | null;
}

export interface Deposit {
  id: string;
  questlineId: string;
  amountMinor: number;
  /** The part of the amount that was owed instead of cash. */
  owedMinor: number;
  source: 'family' | 'childSave';
  childId: string | null;
  isMatch: boolean;
  /** A deposit's match, or the deposit that a match belongs to. */
  partnerId: string | null;
  note: string | null;
  /** The week in which it was logged, whatever date it was given. A match has none. */
  streakWeek: Day | null;
  earnedStreak: boolean;
  createdAt: Instant;
}

export interface Painting {
  id: string;
  questlineId: string;
  sceneId: SceneId;
  seed: number;
  styleId: string;
  imageRemotePath: string | null;
  generatedAt: Instant;
}

export interface PaintStyle {
  id: string;
  name: string;
  isPreset: boolean;
  promptText: string;
  ownerFamilyId: string;
  createdAt: Instant;
  /** Null for a preview that the family has not applied. */
  appliedAt: Instant | null;
}

export interface Milestone {
  id: string;
  questlineId: string;
  percent: number;
  reachedAt: Instant | null;
}

export const CHORE_REPEATS = ['none', 'daily', 'weekly'] as const;
export type ChoreRepeat = (typeof CHORE_REPEATS)[number];
export type CompletionState = 'pending' | 'approved' | 'rejected';

export interface Chore {
  id: string;
  childId: string;
  title: string;
  icon: string | null;
  rewardMinor: number;
  repeat: ChoreRepeat;
  /** The days of a daily chore; empty for every day. */
  weekdays: number[];
  active: boolean;
  isRemoved: boolean;
  /** The newest period that was ever marked, and how it stands, so that today's list reads no history. */
  latestPeriod: string | null;
  latestState: CompletionState | null;
  createdAt: Instant;
}

export interface ChoreCompletion {
  id: string;
  choreId: string;
  childId: string;
  /** The period's first day, or `once`. */
  period: string;
  state: CompletionState;
  rewardMinor: number;
  approvals: number;
  markedAt: Instant;
  decidedAt: Instant | null;
}

export interface Allowance {
  id: string;
  childId: string;
  amountMinor: number;
  weekday: number;
  lastPaidOn: Day | null;
  nextDueOn: Day;
}

/** It shares its child's id. */
export interface InterestSetting {
  id: string;
  childId: string;
  weeklyRateBp: number;
  lastAppliedOn: Day;
}

export interface LessonProgress {
  id: string;
  lessonId: string;
  familyId: string;
  completedAt: Instant;
}

export type ScoreReason = 'deposit' | 'chore' | 'lesson' | 'goal' | 'streak';

export interface ScoreEvent {
  id: string;
  familyId: string;
  points: number;
  reason: ScoreReason;
  createdAt: Instant;
}
