import { childrenOf } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { ListRow } from '../../ui';
import { useChildEditor } from '../kids/useChildEditor';
import { ChildProfileRow } from './ChildProfileRow';
import { SettingsSection } from './SettingsSection';

export function ChildrenSection(): ReactElement {
  const { t } = useTranslation();
  const children = childrenOf(useTables('children'));
  const editor = useChildEditor();
  return (
    <SettingsSection title={t('settings.sections.children')}>
      {children.map((child) => (
        <ChildProfileRow key={child.id} profile={child} onPress={() => editor.edit(child)} />
      ))}
      <ListRow icon="add" tone="soft" title={t('settings.children.add')} onPress={editor.add} />
      {editor.sheet}
    </SettingsSection>
  );
}
