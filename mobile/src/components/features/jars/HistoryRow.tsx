import type { JarTransactionKind } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useMoney } from '../../../hooks/useMoney';
import type { TextTone, Tone } from '../../../theme';
import { ListRow, type IconName } from '../../ui';
import { formatEntryAmount, formatEntryDetail, formatEntryTitle } from './entryText';
import type { HistoryEntry } from './historyEntries';

export const ENTRY_ICONS: Record<JarTransactionKind, IconName> = {
  add: 'add-circle',
  move: 'swap-horizontal',
  spend: 'bag-handle',
  give: 'heart',
  chore: 'checkmark-circle',
  allowance: 'calendar',
  interest: 'trending-up',
  questline: 'image',
  correction: 'calculator',
};

function getIconTone({ transaction, jarChanges }: HistoryEntry): Tone {
  if (transaction.isUndone || transaction.isReversal) return 'soft';
  return jarChanges.length === 1 ? jarChanges[0].jar : 'primary';
}

function getAmountTone({ transaction, netMinor }: HistoryEntry): TextTone {
  if (transaction.isUndone || transaction.isReversal) return 'soft';
  return netMinor > 0 ? 'success' : 'ink';
}

interface HistoryRowProps {
  entry: HistoryEntry;
  onPress: () => void;
  className?: string;
}

export function HistoryRow({ entry, onPress, className }: HistoryRowProps): ReactElement {
  const money = useMoney();
  const title = formatEntryTitle(entry);
  const detail = formatEntryDetail(entry);
  const amount = formatEntryAmount(entry, money);
  return (
    <ListRow
      aria-label={[title, detail, amount].join(', ')}
      icon={entry.transaction.isReversal ? 'arrow-undo' : ENTRY_ICONS[entry.kind]}
      tone={getIconTone(entry)}
      title={title}
      detail={detail}
      value={amount}
      valueTone={getAmountTone(entry)}
      trailing={null}
      onPress={onPress}
      className={className}
    />
  );
}
