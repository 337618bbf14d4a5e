import { choresOn, type Child, type Chore } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { ListRow } from '../../ui';
import { ChildCard, ChildCardList } from './ChildCardList';
import { ChoreRow } from './ChoreRow';

interface AllChoresTabProps {
  onEdit: (chore: Chore) => void;
  onOpenStarters: () => void;
}

export function AllChoresTab({ onEdit, onOpenStarters }: AllChoresTabProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const tables = useTables('chores', 'choreCompletions');

  function renderCard(child: Child): ReactElement {
    const chores = choresOn(tables, child, today).map(({ chore }) => chore);
    return (
      <ChildCard child={child} detail={t('chores.list.count', { count: chores.length })}>
        {chores.map((chore) => (
          <ChoreRow key={chore.id} chore={chore} onPress={() => onEdit(chore)} />
        ))}
      </ChildCard>
    );
  }

  return (
    <ChildCardList
      renderCard={renderCard}
      footer={
        <ListRow
          icon="bulb"
          title={t('chores.starters.open')}
          detail={t('chores.starters.detail')}
          onPress={onOpenStarters}
        />
      }
    />
  );
}
