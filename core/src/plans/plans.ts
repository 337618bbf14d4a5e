import type { Instant } from '../calendar/days';
import type { FamilyState } from '../model/state';
import { questlinesOf } from '../questlines/selectors';

export const PLAN_ALLOWS = {
  free: { activeQuestlines: 1, customStyles: false, interest: false, matchBoosts: false },
  pro: { activeQuestlines: Infinity, customStyles: true, interest: true, matchBoosts: true },
} as const;

export type Tier = keyof typeof PLAN_ALLOWS;
export type ProFeature = keyof (typeof PLAN_ALLOWS)[Tier];

/** A cached entitlement holds until it expires, offline too. */
export function tierOf(entitlement: { isPro: boolean; expiresAt?: Instant | null } | null, now: Instant): Tier {
  const hasExpired = !!entitlement?.expiresAt && Date.parse(entitlement.expiresAt) <= Date.parse(now);
  return entitlement?.isPro && !hasExpired ? 'pro' : 'free';
}

/** Whether creating, restoring or raising a target may make one more Questline active. */
export function hasRoomForQuestline(state: Pick<FamilyState, 'questlines'>, tier: Tier): boolean {
  return questlinesOf(state, 'active').length < PLAN_ALLOWS[tier].activeQuestlines;
}
