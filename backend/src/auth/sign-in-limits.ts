import ipaddr from 'ipaddr.js';

export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
export const SESSION_IDLE_MS = 90 * 24 * 3600 * 1000;

const HOUR = 3600;

/** At most `points` within `duration` seconds of the first. */
export const USUAL_SIGN_IN_LIMITS = {
  codesPerAddress: { points: 10, duration: HOUR },
  codesPerCaller: { points: 60, duration: HOUR },
  failuresPerAddress: { points: 10, duration: HOUR },
  dailyFailuresPerAddress: { points: 30, duration: 24 * HOUR },
  failuresPerCaller: { points: 60, duration: HOUR },
};

export type SignInLimits = typeof USUAL_SIGN_IN_LIMITS;

export const SIGN_IN_LIMITS = Symbol('signInLimits');

/** One household holds a whole /64 of IPv6 addresses, so that is one caller. */
export function callerOf(ip: string | undefined): string {
  if (!ip || !ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
