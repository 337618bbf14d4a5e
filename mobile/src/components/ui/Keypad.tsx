import { separatorsOf } from '@paintjar/core';
import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { deviceLocale } from '../../i18n';
import { DELETE_KEY, KeyGrid } from './KeyGrid';

const LONGEST_TEXT = 12;

interface KeypadProps {
  /** The amount as typed so far. */
  value: string;
  onChange: (text: string) => void;
  /** The currency's decimals; at 0 there is no decimal key. */
  decimals: number;
}

function textAfterKey(text: string, key: string, separator: string, decimals: number): string {
  if (key === DELETE_KEY) return text.slice(0, -1);
  const fraction = text.split(separator).at(1);
  if (key === separator) return fraction === undefined ? `${text || '0'}${separator}` : text;
  if (text.length >= LONGEST_TEXT || (fraction !== undefined && fraction.length >= decimals)) return text;
  return text === '0' ? key : text + key;
}

export function Keypad({ value, onChange, decimals }: KeypadProps): ReactElement {
  const separator = separatorsOf(deviceLocale()).decimal;
  // A stable callback keeps the memoised keys from rendering on every change of `value`.
  const handleKey = useLatestCallback((key: string) => onChange(textAfterKey(value, key, separator, decimals)));
  return <KeyGrid decimalKey={decimals > 0 ? separator : undefined} onKey={handleKey} />;
}
