import type { Chore } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyArt } from '../../src/components/art';
import { AllowanceTab } from '../../src/components/features/allowance/AllowanceTab';
import { AllChoresTab } from '../../src/components/features/chores/AllChoresTab';
import { ChoreSheet } from '../../src/components/features/chores/ChoreSheet';
import { StarterChoresSheet } from '../../src/components/features/chores/StarterChoresSheet';
import { TodayTab } from '../../src/components/features/chores/TodayTab';
import { useChildEditor } from '../../src/components/features/kids/useChildEditor';
import { Button, EmptyState, SegmentedControl } from '../../src/components/ui';
import { useTables } from '../../src/hooks/useTables';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';

const TABS = ['today', 'all', 'allowance'] as const;

type OpenSheet = { type: 'create' } | { type: 'edit'; chore: Chore } | { type: 'starters' };

export function ChoresScreen(): ReactElement {
  const { t } = useTranslation();
  const { children, chores } = useTables('children', 'chores');
  const childEditor = useChildEditor();
  const [tab, setTab] = useState<(typeof TABS)[number]>('today');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openStarters = (): void => setSheet({ type: 'starters' });
  const hasChores = Object.keys(chores).length > 0;

  if (Object.keys(children).length === 0) {
    return (
      <ParentScreen title={t('nav.sections.Chores')}>
        <EmptyState
          picture={<EmptyArt subject="kids" size={140} />}
          title={t('chores.noChildren.title')}
          hint={t('chores.noChildren.hint')}
          action={{ label: t('chores.noChildren.action'), onPress: childEditor.add }}
        />
        {childEditor.sheet}
      </ParentScreen>
    );
  }

  function renderTab(): ReactElement {
    if (tab === 'allowance') return <AllowanceTab />;
    if (!hasChores) {
      return (
        <ScrollView contentContainerClassName="grow">
          <EmptyState
            picture={<EmptyArt subject="chores" size={120} />}
            title={t('chores.noChores.title')}
            hint={t('chores.noChores.hint')}
            action={{ label: t('chores.starters.open'), onPress: openStarters }}
          />
        </ScrollView>
      );
    }
    if (tab === 'today') return <TodayTab />;
    return <AllChoresTab onEdit={(chore) => setSheet({ type: 'edit', chore })} onOpenStarters={openStarters} />;
  }

  return (
    <ParentScreen
      title={t('nav.sections.Chores')}
      scroll={false}
      footer={
        tab !== 'allowance' && (
          <Button
            variant={tab === 'all' && hasChores ? 'primary' : 'secondary'}
            icon="add"
            label={t('chores.newChore')}
            onPress={() => setSheet({ type: 'create' })}
          />
        )
      }
    >
      <SegmentedControl
        label={t('chores.tabs.label')}
        options={TABS.map((value) => ({ value, label: t(`chores.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {renderTab()}
      {sheet?.type === 'create' && <ChoreSheet onClose={closeSheet} />}
      {sheet?.type === 'edit' && sheet.chore.id in chores && <ChoreSheet chore={sheet.chore} onClose={closeSheet} />}
      {sheet?.type === 'starters' && <StarterChoresSheet onClose={closeSheet} />}
    </ParentScreen>
  );
}
