import { toAsciiDigits } from '@paintjar/core';
import { Transform } from 'class-transformer';

/** Pasted text brings invisible direction marks along, and some keyboards type full-width letters. */
function Tidy(tidy: (text: string) => string): PropertyDecorator {
  return Transform(({ value }: { value: unknown }) =>
    typeof value === 'string' ? tidy(value.normalize('NFKC').replace(/\p{Cf}/gu, '')) : value,
  );
}

export function AsEmail(): PropertyDecorator {
  return Tidy((text) => text.trim().toLowerCase());
}

export function AsDigits(): PropertyDecorator {
  return Tidy((text) => toAsciiDigits(text).replace(/[\s\p{Pd}().]/gu, ''));
}
