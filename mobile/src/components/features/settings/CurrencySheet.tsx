import { currencyDecimals, formatAmount, majorToMinor } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { useFamily } from '../../../hooks/useFamily';
import { deviceLocale, i18n, useTranslation } from '../../../i18n';
import { problemText } from '../../../i18n/problemText';
import { rehearse, submit } from '../../../stores/familyStore';
import { syncNow, useSyncStore } from '../../../stores/syncStore';
import { confirm, toast } from '../../ui';
import { getCurrencyName } from './currencyOptions';
import { SearchSheet } from './SearchSheet';

const EXAMPLE_MAJOR_UNITS = 25;

function formatExample(currency: string): string {
  return formatAmount(majorToMinor(EXAMPLE_MAJOR_UNITS, currency), currency, deviceLocale());
}

function confirmChange(fromCurrency: string, toCurrency: string, isRescale: boolean): Promise<boolean> {
  const example = { before: formatExample(fromCurrency), after: formatExample(toCurrency) };
  return confirm({
    icon: 'swap-horizontal',
    title: i18n.t('settings.currency.confirmTitle', { name: getCurrencyName(toCurrency) }),
    message: i18n.t(isRescale ? 'settings.currency.example_rescaled' : 'settings.currency.example', example),
    confirmLabel: i18n.t('settings.currency.confirm'),
  });
}

/** Resolves with true if the server responded and the outbox is empty. */
async function flushOutbox(): Promise<boolean> {
  return (await syncNow()) && useSyncStore.getState().unsentCount === 0;
}

export function CurrencySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const family = useFamily();
  const isOnline = useSyncStore((sync) => sync.isOnline);
  const [error, setError] = useState<string>();

  async function changeCurrency(currency: string): Promise<void> {
    if (currency === family.currency) return onClose();
    setError(undefined);
    const intent = { kind: 'family.edit', data: { currency } } as const;
    const isRescale = currencyDecimals(currency) !== currencyDecimals(family.currency);
    if (isRescale && !isOnline) return setError(t('settings.currency.needsSync'));

    const dryRun = await rehearse(intent);
    if (!dryRun.ok) return setError(problemText(dryRun.problem));
    if (!(await confirmChange(family.currency, currency, isRescale))) return;
    if (isRescale && !(await flushOutbox())) return setError(t('settings.currency.needsSync'));

    const result = await submit(intent);
    if (!result.ok) return setError(problemText(result.problem));
    toast({ message: t('settings.currency.changed', { name: getCurrencyName(currency) }) });
    onClose();
  }

  return (
    <SearchSheet field="currency" value={family.currency} error={error} onSelect={changeCurrency} onClose={onClose} />
  );
}
