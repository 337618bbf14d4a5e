import { z } from 'zod';
import { isTimeZone } from '../calendar/zones';
import { LIMITS } from '../model/limits';
import { JAR_KINDS } from '../model/rows';
import { isCurrency } from '../money/currency';
import { PRESET_STYLE_IDS, SCENE_IDS } from '../paintings/catalogue';
import type { RefusalCode } from './refusal';

/** Counts an emoji or a letter outside the basic plane once. */
export function textLength(text: string): number {
  return [...text].length;
}

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
function isStorable(text: string): boolean {
  return [...text].every((letter) => letter !== '\0' && !/^[\ud800-\udfff]$/.test(letter));
}

function text(maxLength: number, tooLong: RefusalCode): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine((value) => textLength(value) <= maxLength, { error: tooLong, abort: true })
    .refine(isStorable, 'textUnstorable');
}

const id = z.guid().toLowerCase();
const note = text(LIMITS.noteLength, 'noteTooLong');

/** Forms and rules share these. A message is a refusal code. */
export const fields = {
  id,
  name: text(LIMITS.nameLength, 'nameTooLong').min(1, 'nameRequired'),
  title: text(LIMITS.titleLength, 'titleTooLong').min(1, 'titleRequired'),
  note,
  reason: note.min(1, 'reasonRequired'),
  description: text(LIMITS.descriptionLength, 'descriptionTooLong').refine(
    (value) => textLength(value) >= LIMITS.descriptionMinLength,
    'descriptionTooShort',
  ),
  /** A key that the app chose, such as a lesson or an icon. */
  key: z.string().regex(/^[\w.-]{1,64}$/),
  amount: z.int().positive('amountZero'),
  total: z.int().nonnegative(),
  percent: z.int('percentInvalid').min(0, 'percentInvalid').max(100, 'percentInvalid'),
  rateBp: z.int('rateInvalid').min(0, 'rateInvalid').max(LIMITS.weeklyRateBp, 'rateInvalid'),
  day: z.iso.date('dateInvalid').refine((day) => day >= '2001' && day < '2200', 'dateInvalid'),
  weekday: z.int().min(1).max(7),
  birthYear: z.int('birthYearInvalid').min(1900, 'birthYearInvalid').max(2200, 'birthYearInvalid'),
  colour: z.string().regex(/^#[0-9a-f]{6}$/i),
  currency: z.string().trim().toUpperCase().refine(isCurrency, 'currencyUnknown'),
  timeZone: z
    .string()
    .regex(/^[\w+/-]{1,64}$/, { error: 'timeZoneUnknown', abort: true })
    .refine(isTimeZone, 'timeZoneUnknown'),
  pinHash: z.string().regex(/^[ -~]{1,512}$/),
  jar: z.enum(JAR_KINDS),
  sceneId: z.enum(SCENE_IDS),
  styleId: z.union([z.enum(PRESET_STYLE_IDS), id]),
};
