import { childrenOf, choresOn, type Child } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { AGE_BANDS, type AgeBand } from '../../../content/lessons';
import { useMoney } from '../../../hooks/useMoney';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { ChoreArt } from '../../art';
import { Button, CheckRow, FieldError, FormTextField, SegmentedControl, Sheet, toast } from '../../ui';
import { ChildChips } from '../kids/ChildChips';
import { getAgeBand } from '../lessons/useLessons';
import { buildCreateIntent } from './choreIntents';
import { describeSchedule } from './describeSchedule';
import { getStarterChores } from './starterChores';

const DEFAULT_AGE_BAND: AgeBand = '6-8';

/** Requires a family with at least one child. */
export function StarterChoresSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const tables = useTables('children', 'chores', 'choreCompletions');
  const children = childrenOf(tables);
  const getChoreTitles = (owner: Child): string[] => choresOn(tables, owner, today).map(({ chore }) => chore.title);
  const [child, setChild] = useState(() => children.find((owner) => getChoreTitles(owner).length === 0) ?? children[0]);
  const [ageBand, setAgeBand] = useState(getAgeBand(child, today) ?? DEFAULT_AGE_BAND);
  const schema = z.object({ titles: z.array(z.string()).min(1), rewardMinor: money.field() });
  const { control, formState, handleSubmit } = useSchemaForm(schema, { titles: [], rewardMinor: '' });
  const { value: selectedTitles, onChange: setSelectedTitles } = useController({ control, name: 'titles' }).field;
  const existingTitles = getChoreTitles(child);

  function selectChild(childId: string | null): void {
    if (childId === null || childId === child.id) return;
    setChild(tables.children[childId]);
    setAgeBand(getAgeBand(tables.children[childId], today) ?? DEFAULT_AGE_BAND);
    setSelectedTitles([]);
  }

  function toggleTitle(title: string, isSelected: boolean): void {
    setSelectedTitles(isSelected ? [...selectedTitles, title] : selectedTitles.filter((other) => other !== title));
  }

  async function addChores({ titles, rewardMinor }: z.output<typeof schema>): Promise<void> {
    const starters = AGE_BANDS.flatMap(getStarterChores).filter(({ title }) => titles.includes(title));
    const { ok } = await submitOrWarn(
      ...starters.map((starter) => buildCreateIntent(child.id, { ...starter, rewardMinor })),
    );
    if (!ok) return;
    onClose();
    toast({ message: t('chores.form.added', { count: starters.length }) });
  }

  return (
    <Sheet
      title={t('chores.starters.title')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('chores.starters.add', { count: selectedTitles.length })} onPress={handleSubmit(addChores)} />
      }
    >
      <ChildChips label={t('chores.starters.child')} value={child.id} onChange={selectChild} />
      <SegmentedControl
        label={t('chores.starters.ageGroup')}
        options={AGE_BANDS.map((value) => ({
          value,
          label: t('chores.starters.ages', { ages: value.replace('-', '–') }),
        }))}
        value={ageBand}
        onChange={setAgeBand}
      />
      <View className="-my-2">
        {getStarterChores(ageBand).map((starter) => {
          const isAlreadyAdded = existingTitles.includes(starter.title);
          return (
            <CheckRow
              key={starter.title}
              plain
              leading={<ChoreArt icon={starter.icon} size={44} />}
              title={starter.title}
              detail={isAlreadyAdded ? t('chores.starters.alreadyAdded') : describeSchedule(starter)}
              disabled={isAlreadyAdded}
              value={isAlreadyAdded || selectedTitles.includes(starter.title)}
              onChange={(isSelected) => toggleTitle(starter.title, isSelected)}
            />
          );
        })}
      </View>
      {formState.errors.titles && <FieldError message={t('chores.starters.choreRequired')} />}
      <FormTextField
        control={control}
        name="rewardMinor"
        label={t('chores.starters.reward', { currency: money.currency })}
        placeholder={money.text(0)}
        inputMode="decimal"
      />
    </Sheet>
  );
}
