import { familyOf, formatAmount, LIMITS, type Refusal } from '@paintjar/core';
import { useFamilyStore } from '../stores/familyStore';
import errors from './en/errors.json';
import { deviceLocale, i18n } from './index';

/** A refusal, an unreadable amount or an `ApiError`. Any other error gets the general apology. */
export type Problem = { code: string; details?: Refusal['details'] } | Error;

function jarValues(details: Refusal['details']): { jar?: string; balance?: string } {
  const family = familyOf(useFamilyStore.getState().state);
  if (!details || !family) return {};
  return {
    jar: i18n.t(`common.jars.${details.jar}`),
    balance: formatAmount(details.balanceMinor, family.currency, deviceLocale()),
  };
}

export function problemText(problem: Problem): string {
  if (!('code' in problem) || !Object.hasOwn(errors, problem.code)) return i18n.t('errors.unknown');
  return i18n.t(`errors.${problem.code as keyof typeof errors}`, { limits: LIMITS, ...jarValues(problem.details) });
}
