import { LIMITS } from '@paintjar/core';

/** The app translates the code. The message is for whoever calls the API by hand. */
const API_ERRORS = {
  invalidRequest: [400, 'The request is not in the form that this route takes.'],
  invalidEmail: [400, 'That is not an e-mail address.'],
  invalidPhone: [400, 'Give the phone number with its country code, starting with +.'],
  invalidCode: [400, 'Invalid code. It is wrong, used or expired.'],
  smsUnavailable: [400, 'This server sends no text messages. Sign in by e-mail.'],
  descriptionTooShort: [400, `description must have at least ${LIMITS.descriptionMinLength} characters.`],
  descriptionTooLong: [400, `description must have at most ${LIMITS.descriptionLength} characters.`],
  textUnstorable: [400, 'Text must not contain NUL or an unpaired surrogate.'],
  invalidImage: [400, 'The body must be a complete WebP, PNG or JPEG image of at most 4096 x 4096 pixels.'],
  sessionEnded: [401, 'Sign in to continue.'],
  accountDeleted: [401, 'This account was deleted.'],
  notFound: [404, 'There is nothing at this path.'],
  familyNotFound: [404, 'The account has no family.'],
  questlineNotFound: [404, 'The family has no Questline with this questlineId.'],
  styleNotFound: [404, 'The family has no style with this styleId.'],
  cursorGone: [410, 'This server has no history behind that cursor. Download again from 0.'],
  tooLarge: [413, 'The request is larger than this route takes.'],
  tooManyChanges: [
    413,
    `A push holds at most ${LIMITS.changesPerPush} changes, of which ${LIMITS.currencyChangesPerPush} may set the family's currency.`,
  ],
  imageStorageFull: [413, `A family can store at most ${LIMITS.familyImageBytes} bytes of images.`],
  descriptionRefused: [422, 'Try a different description'],
  descriptionNotUnderstood: [422, 'description contains no word that the painter supports.'],
  repaintLimitReached: [429, `A family can request at most ${LIMITS.repaintsPerMonth} repaints per calendar month.`],
  tooManyRequests: [429, 'Too many tries. Wait, then try again.'],
  serverError: [500, 'Something went wrong on the server. Try again.'],
  codeNotSent: [503, 'The code could not be sent. Try again in a moment.'],
  unavailable: [503, 'The server cannot reach its database. Try again in a moment.'],
  paintTimedOut: [504, 'Painting timed out. No repaint was counted.'],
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
