import { LIMITS } from '@paintjar/core';

/** The app translates the code. The message is for whoever calls the API by hand. */
const API_ERRORS = {
  invalidRequest: [400, 'The request is not in the form that this route takes.'],
  invalidEmail: [400, 'That is not an e-mail address.'],
  invalidPhone: [400, 'Give the phone number with its country code, starting with +.'],
  invalidCode: [400, 'Invalid code. It is wrong, used or expired.'],
  smsUnavailable: [400, 'This server sends no text messages. Sign in by e-mail.'],
  sessionEnded: [401, 'Sign in to continue.'],
  accountDeleted: [401, 'This account was deleted.'],
  notFound: [404, 'There is nothing at this path.'],
  cursorGone: [410, 'This server has no history behind that cursor. Download again from 0.'],
  tooLarge: [413, 'The request is larger than this route takes.'],
  tooManyChanges: [413, `A push holds at most ${LIMITS.changesPerPush} changes.`],
  tooManyRequests: [429, 'Too many tries. Wait, then try again.'],
  serverError: [500, 'Something went wrong on the server. Try again.'],
  codeNotSent: [503, 'The code could not be sent. Try again in a moment.'],
  unavailable: [503, 'The server cannot reach its database. Try again in a moment.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ApiErrorCode = keyof typeof API_ERRORS;

export function isApiErrorCode(code: string): code is ApiErrorCode {
  return Object.hasOwn(API_ERRORS, code);
}

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ApiErrorCode,
    readonly retryAfterSeconds?: number,
  ) {
    const [status, message] = API_ERRORS[code];
    super(message);
    this.status = status;
  }
}
