import { z } from 'zod';
import type { Day, Instant } from '../calendar/days';
import { dayOf } from '../calendar/zones';
import { offsetLateCashMovements } from '../cash/lateCashMovements';
import { isDerivedId } from '../model/ids';
import type { Family } from '../model/rows';
import { currencyDecimals } from '../money/currency';
import { exceedsEntryLimit } from '../money/readAmount';
import type { Books } from './books';
import { fields } from './fields';
import { RULES, type ChangeKind } from './kinds';
import { isRefusalCode, refuse } from './refusal';
import type { Rule, RuleContext } from './rule';

/** A clock that reads earlier than this has lost its setting. */
const EARLIEST_MS = Date.UTC(2002, 0);
const TYPED_AMOUNTS = ['amountMinor', 'targetMinor', 'rewardMinor', 'countedMinor'];

const envelope = z.object({
  // A row takes its change's id, so a derived id here could overwrite a history row that is not loaded.
  id: fields.id.refine((id) => !isDerivedId(id)),
  at: z.iso.datetime({ offset: true }),
  currency: fields.currency.nullish(),
  kind: z.string(),
  data: z.unknown(),
});

function parse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { message } = result.error.issues[0];
  return refuse(isRefusalCode(message) ? message : 'changeInvalid');
}

function checkAmounts(data: object, typedIn: string | null | undefined, { currency }: Family): void {
  for (const [field, minor] of Object.entries(data)) {
    if (!field.endsWith('Minor') || typeof minor !== 'number') continue;
    if (currencyDecimals(typedIn ?? refuse('currencyUnknown')) !== currencyDecimals(currency))
      refuse('currencyChanged');
    if (TYPED_AMOUNTS.includes(field) && exceedsEntryLimit(minor, currency)) refuse('amountTooLarge');
  }
}

class ChangeContext implements RuleContext {
  constructor(
    readonly books: Books,
    readonly id: string,
    readonly at: Instant,
    readonly userId: string,
  ) {}

  get family(): Family {
    return this.books.working('families')[0] ?? refuse('familyNotFound');
  }

  get today(): Day {
    return dayOf(this.at, this.family.timeZone);
  }
}

export interface Sender {
  userId: string;
  now: Instant;
}

/** Checks one change of any shape and runs its rule, leaving the result in the books' draft. */
export function applyChange(books: Books, change: unknown, { userId, now }: Sender): void {
  const { id, at: stamped, currency, kind, data: input } = parse(envelope, change);
  if (!Object.hasOwn(RULES, kind)) refuse('kindUnknown');
  const rule: Rule = RULES[kind as ChangeKind];
  const data = parse(rule.schema, input) as object;

  const stampedMs = Date.parse(stamped);
  const at = stampedMs >= EARLIEST_MS && stampedMs <= Date.parse(now) ? new Date(stampedMs).toISOString() : now;
  const context = new ChangeContext(books, id, at, userId);
  if (kind !== 'family.create') checkAmounts(data, currency, context.family);
  const jarsBeforeChange = books.working('jars');
  rule.apply(context, data);
  // These two kinds change a jar's cash total although no cash moves: by a correction, and by a currency rescale.
  if (kind !== 'jar.count' && kind !== 'family.edit') offsetLateCashMovements(context, jarsBeforeChange);
}
