import { LIMITS } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { useProGate } from '../../../hooks/useProGate';
import { useTranslation } from '../../../i18n';
import { Card, Chip, ProBadge, Text, TextField } from '../../ui';
import type { PaintRequest } from './usePaintRequest';

/** Whether `errorCode` is shown beside the description field instead of in the footer. */
export function isDescriptionError(errorCode?: string): errorCode is 'descriptionRefused' | 'descriptionNotUnderstood' {
  return errorCode === 'descriptionRefused' || errorCode === 'descriptionNotUnderstood';
}

interface DescriptionCardProps {
  control: Control<{ description: string }>;
  request: PaintRequest;
  repaintsLeft?: number;
}

export function DescriptionCard({ control, request, repaintsLeft }: DescriptionCardProps): ReactElement {
  const { t } = useTranslation();
  const { isAllowed } = useProGate('customStyles');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'description' });
  const { errorCode, isPainting, resetRequest } = request;
  const examples = t('studio.describe.examples', { returnObjects: true });
  const requestError = isDescriptionError(errorCode) ? t(`studio.errors.${errorCode}`) : undefined;

  function changeDescription(description: string): void {
    // Autocorrect can commit a change as the keyboard closes, which must not abort the request.
    if (!isPainting) resetRequest();
    onChange(description);
  }

  /** Appends to the user's own text, and replaces an earlier example or a rejected description. */
  function insertExample(example: string): void {
    const currentText = value.trim();
    const isReplaceable = currentText === '' || examples.includes(currentText) || !!requestError;
    changeDescription(isReplaceable ? example : `${currentText}, ${example.toLowerCase()}`);
  }

  return (
    <Card className="gap-3">
      <View>
        <View className="flex-row items-center justify-between gap-3">
          <Text role="heading" aria-level={2} variant="heading" className="shrink">
            {t('studio.describe.title')}
          </Text>
          {!isAllowed && <ProBadge />}
        </View>
        <Text variant="caption" tone="soft">
          {isAllowed && repaintsLeft !== undefined
            ? t('studio.repaintsLeft', { count: repaintsLeft })
            : t('studio.repaintsPerMonth', { limit: LIMITS.repaintsPerMonth })}
        </Text>
      </View>
      <TextField
        ref={ref}
        label={t('studio.describe.label')}
        placeholder={t('studio.describe.placeholder')}
        value={value}
        onChangeText={changeDescription}
        onBlur={onBlur}
        error={fieldState.error?.message ?? requestError}
        limit={LIMITS.descriptionLength}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
      >
        <View role="group" aria-label={t('studio.describe.examplesLabel')} className="flex-row gap-2 px-4">
          {examples.map((example) => (
            <Chip key={example} label={example} onPress={() => insertExample(example)} />
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}
