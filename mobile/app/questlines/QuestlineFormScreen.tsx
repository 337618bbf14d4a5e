import type { Questline } from '@paintjar/core';
import type { ReactElement } from 'react';
import { QuestlineFields } from '../../src/components/features/questlines/QuestlineFields';
import { useQuestlineForm } from '../../src/components/features/questlines/useQuestlineForm';
import { Button, Notice } from '../../src/components/ui';
import { useProGate } from '../../src/hooks/useProGate';
import { useTables } from '../../src/hooks/useTables';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import type { RouteProps } from '../../src/navigation/routes';
import { MissingQuestlineScreen } from './MissingQuestlineScreen';

interface QuestlineEditorProps {
  questline?: Questline;
  onSaved: (questlineId: string) => void;
}

function QuestlineEditor({ questline, onSaved }: QuestlineEditorProps): ReactElement {
  const { t } = useTranslation();
  const { guard } = useProGate('activeQuestlines');
  const form = useQuestlineForm(questline, onSaved);
  return (
    <ParentScreen
      narrow
      title={t(questline ? 'questlines.form.editTitle' : 'questlines.new')}
      footer={<Button label={t('common.save')} onPress={form.saveQuestline} />}
      className="gap-4"
    >
      {form.needsPro && (
        <Notice
          tone="gold"
          icon="diamond"
          message={t('questlines.form.freeLimit')}
          action={{ label: t('questlines.form.seePlans'), onPress: () => guard() }}
        />
      )}
      <QuestlineFields form={form} questline={questline} />
    </ParentScreen>
  );
}

export function QuestlineFormScreen({ navigation, route }: RouteProps<'QuestlineForm'>): ReactElement {
  const { questlines } = useTables('questlines');
  const editedId = route.params?.questlineId;
  if (!editedId) {
    return <QuestlineEditor onSaved={(questlineId) => navigation.replace('QuestlineDetail', { questlineId })} />;
  }
  if (!questlines[editedId]) return <MissingQuestlineScreen />;
  return (
    <QuestlineEditor
      questline={questlines[editedId]}
      onSaved={(questlineId) => navigation.popTo('QuestlineDetail', { questlineId })}
    />
  );
}
