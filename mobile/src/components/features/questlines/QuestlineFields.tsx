import { childrenOf, LIMITS, type Questline } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { DateInput, FormTextField, MoreOptions } from '../../ui';
import { ChildChips } from '../kids/ChildChips';
import { ScenePicker } from '../painting/ScenePicker';
import { StylePicker } from '../painting/StylePicker';
import { MatchField } from './MatchField';
import { useChild } from './useChild';
import type { QuestlineForm } from './useQuestlineForm';

interface QuestlineFieldsProps {
  form: QuestlineForm;
  questline?: Questline;
}

export function QuestlineFields({ form, questline }: QuestlineFieldsProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'questlines.form' });
  const money = useMoney();
  const today = useToday();
  const hasChildren = childrenOf(useTables('children')).length > 0;
  const { control, sceneId, targetEffect } = form;
  const { field: date, fieldState: dateState } = useController({ control, name: 'targetDate' });
  const { field: scene } = useController({ control, name: 'sceneId' });
  const { field: style } = useController({ control, name: 'styleId' });
  const { field: owner } = useController({ control, name: 'childId' });
  const ownerChild = useChild(owner.value);
  const { field: match } = useController({ control, name: 'matchPercent' });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('title')}
        placeholder={t('titlePlaceholder')}
        limit={LIMITS.titleLength}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('targetMinor')}
      />
      <FormTextField
        control={control}
        name="targetMinor"
        label={t('target')}
        placeholder={money.format(0)}
        hint={questline && targetEffect ? t(targetEffect, { amount: money.format(questline.savedMinor) }) : undefined}
        inputMode={money.decimals > 0 ? 'decimal' : 'numeric'}
      />
      <DateInput
        label={t('targetDate')}
        value={date.value}
        onChange={date.onChange}
        min={today}
        error={dateState.error?.message}
      />
      <ScenePicker
        value={sceneId}
        onChange={scene.onChange}
        styleId={style.value}
        isSuggested={form.isSceneSuggested}
      />
      <StylePicker sceneId={sceneId} value={style.value} onChange={style.onChange} keptStyleId={questline?.styleId} />
      <MoreOptions initiallyOpen={owner.value !== null || match.value > 0}>
        {hasChildren && (
          <ChildChips
            label={t('owner')}
            hint={t('ownerHint')}
            noneLabel={t('wholeFamily')}
            value={ownerChild?.id ?? null}
            onChange={owner.onChange}
          />
        )}
        <MatchField value={match.value} onChange={match.onChange} />
      </MoreOptions>
    </>
  );
}
