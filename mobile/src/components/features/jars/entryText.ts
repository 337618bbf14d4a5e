import type { Money } from '../../../hooks/useMoney';
import { i18n } from '../../../i18n';
import { formatSignedAmount, getJarName } from './formatting';
import type { HistoryEntry } from './historyEntries';

export function formatEntryTitle({ transaction, kind }: HistoryEntry): string {
  const title = transaction.note ?? i18n.t(`kids.history.kinds.${kind}`);
  return transaction.isReversal ? i18n.t('kids.history.reversal', { title }) : title;
}

function formatEntryJars({ transaction: { otherJar }, kind, jarChanges }: HistoryEntry): string {
  if (kind !== 'move' || !otherJar) return jarChanges.map(({ jar }) => getJarName(jar)).join(', ');
  // Under a jar filter `jarChanges` holds one side of the move, and `otherJar` is the other side.
  const from = jarChanges.find(({ amountMinor }) => amountMinor < 0)?.jar ?? otherJar;
  const to = jarChanges.find(({ amountMinor }) => amountMinor > 0)?.jar ?? otherJar;
  return i18n.t('kids.history.move', { from: getJarName(from), to: getJarName(to) });
}

export function formatEntryDetail(entry: HistoryEntry): string {
  const { note, isUndone, isReversal } = entry.transaction;
  const parts = [formatEntryJars(entry)];
  if (isUndone) parts.unshift(i18n.t('common.undone'));
  else if (note && !isReversal) parts.unshift(i18n.t(`kids.history.kinds.${entry.kind}`));
  return parts.filter(Boolean).join(' · ');
}

/** A move with both sides listed nets to 0, so it shows the moved amount without a sign. */
export function formatEntryAmount({ netMinor, jarChanges }: HistoryEntry, money: Money): string {
  if (netMinor === 0 && jarChanges.length > 0) return money.format(Math.abs(jarChanges[0].amountMinor));
  return formatSignedAmount(netMinor, money);
}
