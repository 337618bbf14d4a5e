import { jarsOf, undoIntent, type Intent } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFamily } from '../../../hooks/useFamily';
import { useHistory } from '../../../hooks/useHistory';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { i18n, useTranslation } from '../../../i18n';
import { formatDay } from '../../../i18n/dates';
import { problemText } from '../../../i18n/problemText';
import { submit, type SubmitResult } from '../../../stores/familyStore';
import { usePalette } from '../../../theme';
import { JarArt } from '../../art';
import { Button, confirm, FieldError, ListRow, Sheet, Text, toast } from '../../ui';
import { formatEntryTitle } from './entryText';
import { formatSignedAmount, getJarName } from './formatting';
import { groupTransactions, type HistoryEntry } from './historyEntries';

/** Reads every step of `listedEntry`, which holds only one jar's steps when the history is filtered. */
function useCompleteEntry(listedEntry: HistoryEntry): HistoryEntry {
  const { childId, createdAt, entryId } = listedEntry.transaction;
  const { timeZone } = useFamily();
  const jars = jarsOf(useTables('jars'), childId);
  const { rows } = useHistory('jarTransactions', [childId, createdAt, entryId]);
  return groupTransactions(rows, jars, timeZone)[0] ?? listedEntry;
}

function getUndoHint({ transaction, kind }: HistoryEntry, canUndo: boolean): string {
  if (transaction.isUndone) return i18n.t('kids.undo.alreadyUndone');
  if (transaction.isReversal) return i18n.t('kids.undo.isReversal');
  if (!canUndo) return i18n.t('kids.undo.questlineDeleted');
  return i18n.t(`kids.undo.hints.${kind === 'chore' || kind === 'questline' ? kind : 'jar'}`);
}

/** Resolves to null when `intent` would reopen a Questline and the parent declines. */
async function submitUndo(intent: Intent): Promise<SubmitResult | null> {
  const result = await submit(intent);
  if (result.ok || result.problem.code !== 'wouldReopen' || intent.kind !== 'deposit.delete') return result;
  const isConfirmed = await confirm({
    title: i18n.t('kids.undo.reopen.title'),
    message: i18n.t('kids.undo.reopen.message'),
    confirmLabel: i18n.t('kids.undo.reopen.confirm'),
  });
  return isConfirmed ? submit({ ...intent, data: { ...intent.data, mayReopen: true } }) : null;
}

interface EntryDetailSheetProps {
  entry: HistoryEntry;
  onClose: () => void;
}

export function EntryDetailSheet({ entry: listedEntry, onClose }: EntryDetailSheetProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const money = useMoney();
  const entry = useCompleteEntry(listedEntry);
  const intent = undoIntent(useTables('questlines'), entry.transaction);
  const [error, setError] = useState<string>();

  async function undoEntry(): Promise<void> {
    const result = intent && (await submitUndo(intent));
    if (!result) return;
    if (!result.ok) return setError(t('kids.undo.refused', { reason: problemText(result.problem) }));
    onClose();
    toast({ message: t('common.undone') });
  }

  return (
    <Sheet
      title={t(`kids.history.kinds.${entry.kind}`)}
      onClose={onClose}
      footer={
        intent && (
          <>
            {!!error && <FieldError message={error} />}
            <Button variant="secondary" icon="arrow-undo" label={t('kids.undo.action')} onPress={undoEntry} />
          </>
        )
      }
    >
      <View>
        {!!entry.transaction.note && <Text variant="strong">{formatEntryTitle(entry)}</Text>}
        <Text tone="soft">{formatDay(entry.day, 'long')}</Text>
      </View>
      <View className="rounded-row bg-input py-1 pl-2 pr-4">
        {entry.jarChanges.map(({ jar, amountMinor }) => (
          <ListRow
            key={jar}
            plain
            leading={<JarArt kind={jar} colour={palette[jar]} fill={0.5} size={40} />}
            title={t('kids.jar', { jar: getJarName(jar) })}
            value={formatSignedAmount(amountMinor, money)}
            valueTone="ink"
          />
        ))}
      </View>
      <Text variant="caption" tone="soft">
        {getUndoHint(entry, intent !== null)}
      </Text>
    </Sheet>
  );
}
