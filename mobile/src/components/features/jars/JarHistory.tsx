import { JAR_KINDS, jarsOf, type Day, type JarKind, type JarTransaction } from '@paintjar/core';
import { FlashList } from '@shopify/flash-list';
import { dequal } from 'dequal';
import { memo, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFamily } from '../../../hooks/useFamily';
import { useHistory, type History } from '../../../hooks/useHistory';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { friendlyDay } from '../../../i18n/dates';
import { EmptyArt } from '../../art';
import { cn, EmptyState, ErrorState, LoadingState, SectionHeader, SegmentedControl, Text } from '../../ui';
import { getJarName } from './formatting';
import { groupTransactions, type HistoryEntry } from './historyEntries';
import { HistoryRow } from './HistoryRow';

type JarFilter = JarKind | 'all';

interface HistoryItem {
  entry: HistoryEntry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

function useHistoryItems(childId: string, jarFilter: JarFilter): History<HistoryItem> {
  const { timeZone } = useFamily();
  const tables = useTables('jars');
  const jarId = jarFilter === 'all' ? null : jarsOf(tables, childId)[jarFilter].id;
  const filter = useCallback((row: JarTransaction) => jarId === null || row.jarId === jarId, [jarId]);
  const history = useHistory('jarTransactions', [childId], { filter });

  const rows = useMemo(() => {
    const entries = groupTransactions(history.rows, jarsOf(tables, childId), timeZone);
    // A page can end inside an entry, whose sum would then be wrong. The next page completes it.
    if (history.hasMore) entries.pop();
    return entries.map((entry, index) => ({
      entry,
      isFirstOfDay: entries[index - 1]?.day !== entry.day,
      isLastOfDay: entries[index + 1]?.day !== entry.day,
    }));
  }, [history.rows, history.hasMore, tables, childId, timeZone]);
  return { ...history, rows };
}

function EmptyHistory({ jarFilter }: { jarFilter: JarFilter }): ReactElement {
  const { t } = useTranslation();
  const picture = <EmptyArt subject="history" size={112} />;
  if (jarFilter === 'all') {
    return <EmptyState picture={picture} title={t('kids.history.empty.title')} hint={t('kids.history.empty.hint')} />;
  }
  return (
    <EmptyState
      picture={picture}
      title={t('kids.history.emptyJar.title', { jar: getJarName(jarFilter) })}
      hint={t('kids.history.emptyJar.hint')}
    />
  );
}

interface HistoryListItemProps extends HistoryItem {
  today: Day;
  onSelectEntry: (entry: HistoryEntry) => void;
}

// Props are compared deeply, because every history read builds new `entry` objects.
const HistoryListItem = memo(function HistoryListItem({
  entry,
  isFirstOfDay,
  isLastOfDay,
  today,
  onSelectEntry,
}: HistoryListItemProps): ReactElement {
  return (
    <View>
      {isFirstOfDay && (
        <Text role="heading" aria-level={3} variant="label" tone="soft" className="px-1 pb-2 pt-4">
          {friendlyDay(entry.day, today)}
        </Text>
      )}
      <HistoryRow
        entry={entry}
        onPress={() => onSelectEntry(entry)}
        className={cn('px-3', !isFirstOfDay && 'rounded-t-none border-t-0', !isLastOfDay && 'rounded-b-none')}
      />
    </View>
  );
}, dequal);

interface JarHistoryProps {
  childId: string;
  /** Rendered above the history and scrolls with it. */
  header?: ReactNode;
  onSelectEntry: (entry: HistoryEntry) => void;
}

export const JarHistory = memo(function JarHistory({ childId, header, onSelectEntry }: JarHistoryProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [jarFilter, setJarFilter] = useState<JarFilter>('all');
  const { rows, isLoading, error, loadMore, retry } = useHistoryItems(childId, jarFilter);

  const renderItem = useCallback(
    ({ item }: { item: HistoryItem }) => <HistoryListItem {...item} today={today} onSelectEntry={onSelectEntry} />,
    [today, onSelectEntry],
  );

  return (
    <FlashList
      testID="jar-history"
      data={rows}
      renderItem={renderItem}
      keyExtractor={({ entry }) => entry.transaction.entryId}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      // Anchoring to a visible row would scroll the filter away whenever `jarFilter` changes.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={
        <View className="gap-3">
          {header}
          <SectionHeader title={t('kids.history.title')} />
          <SegmentedControl<JarFilter>
            label={t('kids.history.filter')}
            options={[
              { value: 'all', label: t('kids.history.all') },
              ...JAR_KINDS.map((jar) => ({ value: jar, label: getJarName(jar) })),
            ]}
            value={jarFilter}
            onChange={setJarFilter}
          />
        </View>
      }
      ListFooterComponent={
        <View className="pb-6">
          {isLoading && <LoadingState />}
          {error && <ErrorState title={t('kids.history.failed')} onRetry={retry} />}
          {!isLoading && !error && rows.length === 0 && <EmptyHistory jarFilter={jarFilter} />}
        </View>
      }
    />
  );
});
