import type { Child } from '@paintjar/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AllowanceRow } from '../../src/components/features/allowance/AllowanceRow';
import { InterestPausedNotice } from '../../src/components/features/interest/InterestPausedNotice';
import { InterestRow } from '../../src/components/features/interest/InterestRow';
import { BalanceCard } from '../../src/components/features/jars/BalanceCard';
import { CountSheet } from '../../src/components/features/jars/CountSheet';
import { EntryDetailSheet } from '../../src/components/features/jars/EntryDetailSheet';
import type { HistoryEntry } from '../../src/components/features/jars/historyEntries';
import { JarActionBar } from '../../src/components/features/jars/JarActionBar';
import { JarEntrySheet } from '../../src/components/features/jars/JarEntrySheet';
import { JarHistory } from '../../src/components/features/jars/JarHistory';
import { SplitRow } from '../../src/components/features/jars/SplitRow';
import { SplitSheet } from '../../src/components/features/jars/SplitSheet';
import type { JarAction } from '../../src/components/features/jars/useJarEntryForm';
import { useChildEditor } from '../../src/components/features/kids/useChildEditor';
import { useIsWide } from '../../src/components/layout';
import { IconButton } from '../../src/components/ui';
import { useTables } from '../../src/hooks/useTables';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import type { RouteProps } from '../../src/navigation/routes';
import { RemovedChildScreen } from './RemovedChildScreen';

function ChildDetail({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const editor = useChildEditor({ onRemoved: () => navigation.goBack() });
  const [jarAction, setJarAction] = useState<JarAction | null>(null);
  const [selectedEntry, setSelectedEntry] = useState<HistoryEntry | null>(null);
  const [isCountOpen, setIsCountOpen] = useState(false);
  const [isSplitOpen, setIsSplitOpen] = useState(false);

  // Memoised, so that opening or closing a sheet does not render the history list.
  const overview = useMemo(
    () => (
      <View className="gap-3">
        <BalanceCard childId={child.id} onCount={() => setIsCountOpen(true)} />
        <View className="gap-2">
          <AllowanceRow childId={child.id} />
          <SplitRow child={child} onPress={() => setIsSplitOpen(true)} />
          <InterestRow childId={child.id} />
          <InterestPausedNotice child={child} />
        </View>
      </View>
    ),
    [child],
  );

  return (
    <ParentScreen
      title={child.name}
      scroll={false}
      actions={
        <IconButton
          icon="create-outline"
          label={t('kids.profile.editTitle', { name: child.name })}
          onPress={() => editor.edit(child)}
        />
      }
      footer={<JarActionBar onSelect={setJarAction} />}
    >
      <View className="flex-1 flex-row gap-4">
        {isWide && (
          <ScrollView showsVerticalScrollIndicator={false} className="flex-1" contentContainerClassName="pb-6">
            {overview}
          </ScrollView>
        )}
        <View className="flex-1">
          <JarHistory childId={child.id} header={!isWide && overview} onSelectEntry={setSelectedEntry} />
        </View>
      </View>
      {jarAction && <JarEntrySheet child={child} action={jarAction} onClose={() => setJarAction(null)} />}
      {selectedEntry && <EntryDetailSheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
      {isCountOpen && <CountSheet child={child} onClose={() => setIsCountOpen(false)} />}
      {isSplitOpen && <SplitSheet child={child} onClose={() => setIsSplitOpen(false)} />}
      {editor.sheet}
    </ParentScreen>
  );
}

export function ChildDetailScreen({ route }: RouteProps<'ChildDetail'>): ReactElement {
  const child = useTables('children').children[route.params.childId];
  return child ? <ChildDetail key={child.id} child={child} /> : <RemovedChildScreen />;
}
