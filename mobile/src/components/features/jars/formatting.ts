import type { JarKind } from '@paintjar/core';
import type { Money } from '../../../hooks/useMoney';
import { deviceLocale, i18n } from '../../../i18n';

export function getJarName(jar: JarKind): string {
  return i18n.t(`common.jars.${jar}`);
}

/** The sign is prepended here because Hermes on iOS does not support the `signDisplay` option. */
export function formatSignedAmount(amountMinor: number, money: Money): string {
  if (amountMinor === 0) return money.format(0);
  return `${amountMinor > 0 ? '+' : '−'}${money.format(Math.abs(amountMinor))}`;
}

export function formatPercent(percent: number): string {
  return `${percent.toLocaleString(deviceLocale())}%`;
}
