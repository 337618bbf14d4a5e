import type { JarKind } from '../model/rows';

export const REFUSAL_STATUS = {
  changeInvalid: 400,
  kindUnknown: 400,
  textUnstorable: 400,
  nameRequired: 400,
  nameTooLong: 400,
  titleRequired: 400,
  titleTooLong: 400,
  reasonRequired: 400,
  noteTooLong: 400,
  descriptionTooShort: 400,
  descriptionTooLong: 400,
  amountZero: 400,
  amountTooLarge: 400,
  currencyUnknown: 400,
  timeZoneUnknown: 400,
  birthYearInvalid: 400,
  dateInvalid: 400,
  dateInFuture: 400,
  pauseBackwards: 400,
  percentInvalid: 400,
  rateInvalid: 400,
  splitOver100: 400,
  sameJar: 400,
  familyNotFound: 404,
  childNotFound: 404,
  questlineNotFound: 404,
  depositNotFound: 404,
  styleNotFound: 404,
  choreNotFound: 404,
  markNotFound: 404,
  entryNotFound: 404,
  idTaken: 409,
  familyExists: 409,
  currencyChanged: 409,
  fractionWouldBeLost: 409,
  notEnoughInJar: 409,
  tooManyChildren: 409,
  tooManyChores: 409,
  tooManyQuestlines: 409,
  wouldReopen: 409,
  refundChanged: 409,
  chorePaused: 409,
  choreNotToday: 409,
  alreadyApproved: 409,
  alreadyRejected: 409,
  cannotUndo: 409,
  cashMovedSincePayday: 409,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export interface Refusal {
  code: RefusalCode;
  /** The jar that was too low, with `notEnoughInJar`. */
  details?: { jar: JarKind; balanceMinor: number };
}

export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.code);
  }
}

export function refuse(code: RefusalCode, details?: Refusal['details']): never {
  throw new Refused(details ? { code, details } : { code });
}

export function isRefusalCode(code: string): code is RefusalCode {
  return Object.hasOwn(REFUSAL_STATUS, code);
}
