import { childrenOf } from '@paintjar/core';
import type { ReactElement } from 'react';
import { EmptyArt } from '../../src/components/art';
import { ChildCard } from '../../src/components/features/kids/ChildCard';
import { useChildEditor } from '../../src/components/features/kids/useChildEditor';
import { Columns } from '../../src/components/layout';
import { Button, EmptyState } from '../../src/components/ui';
import { useTables } from '../../src/hooks/useTables';
import { useTranslation } from '../../src/i18n';
import { ParentScreen } from '../../src/navigation/ParentScreen';
import type { RouteProps } from '../../src/navigation/routes';

export function KidsScreen({ navigation }: RouteProps<'Kids'>): ReactElement {
  const { t } = useTranslation();
  const children = childrenOf(useTables('children'));
  const editor = useChildEditor();
  const isEmpty = children.length === 0;
  return (
    <ParentScreen
      title={t('kids.title')}
      footer={
        <Button
          variant={isEmpty ? 'primary' : 'secondary'}
          icon="add"
          label={t('kids.addChild')}
          onPress={editor.add}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          picture={<EmptyArt subject="kids" size={168} />}
          title={t('kids.empty.title')}
          hint={t('kids.empty.hint')}
        />
      ) : (
        <Columns>
          {children.map((child) => (
            <ChildCard
              key={child.id}
              child={child}
              onOpen={() => navigation.navigate('ChildDetail', { childId: child.id })}
              onEdit={() => editor.edit(child)}
            />
          ))}
        </Columns>
      )}
      {editor.sheet}
    </ParentScreen>
  );
}
