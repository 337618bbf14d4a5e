import { choresOn, type Child } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { EmptyArt } from '../../art';
import { Grid } from '../../layout';
import { Card, Text } from '../../ui';
import { KidChoreTile } from './KidChoreTile';

export function KidChores({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const dueChores = choresOn(useTables('chores', 'choreCompletions'), child, useToday()).filter(
    ({ status }) => status !== 'notToday' && status !== 'paused',
  );

  if (dueChores.length === 0) {
    return (
      <Card className="flex-row items-center gap-3">
        <EmptyArt subject="chores" size={72} />
        <Text variant="strong" className="flex-1">
          {t('kidMode.chores.empty')}
        </Text>
      </Card>
    );
  }
  return (
    <Grid>
      {dueChores.map((dueChore) => (
        <KidChoreTile key={dueChore.chore.id} {...dueChore} colour={child.colour} />
      ))}
    </Grid>
  );
}
