import type { Questline } from '@paintjar/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { IconButton, ListRow, Sheet } from '../../ui';
import { useQuestlineActions } from './useQuestlineActions';

/** The header actions of Questline Detail. */
export function QuestlineMenu({ questline }: { questline: Questline }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { archiveQuestline, deleteQuestline } = useQuestlineActions(questline);
  const [isOpen, setIsOpen] = useState(false);

  async function handleArchive(): Promise<void> {
    setIsOpen(false);
    await archiveQuestline();
  }

  async function handleDelete(): Promise<void> {
    setIsOpen(false);
    if (await deleteQuestline()) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('QuestlineForm', { questlineId: questline.id })}
        className="-mr-1"
      />
      <IconButton icon="ellipsis-horizontal" label={t('questlines.detail.actions')} onPress={() => setIsOpen(true)} />
      <Sheet open={isOpen} title={questline.title} onClose={() => setIsOpen(false)}>
        <View>
          {questline.status !== 'archived' && (
            <ListRow
              plain
              icon="archive-outline"
              title={t('questlines.actions.archive')}
              detail={t('questlines.actions.archiveDetail')}
              trailing={null}
              onPress={handleArchive}
            />
          )}
          <ListRow
            plain
            icon="trash-outline"
            tone="danger"
            title={t('common.delete')}
            detail={t('questlines.actions.deleteDetail')}
            trailing={null}
            onPress={handleDelete}
          />
        </View>
      </Sheet>
    </>
  );
}
