import { fields } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTranslation } from '../../../i18n';
import { signOut, useSession } from '../../../stores/sessionStore';
import { Button, confirmDiscard, Field, FieldButton, FormTextField, Logo, Text } from '../../ui';
import { getCurrencyName } from '../settings/currencyOptions';
import { SearchSheet, type SearchField } from '../settings/SearchSheet';
import { getTimeZoneCity, resolveTimeZone } from '../settings/timeZoneOptions';
import { StepScreen } from './StepScreen';

const detailsSchema = z.object({ name: fields.name, currency: fields.currency, timeZone: fields.timeZone });

export type FamilyDetails = z.infer<typeof detailsSchema>;

interface FamilyStepProps {
  initialDetails: FamilyDetails;
  onSubmit: (details: FamilyDetails) => void;
}

export function FamilyStep({ initialDetails, onSubmit }: FamilyStepProps): ReactElement {
  const { t } = useTranslation();
  const email = useSession(({ account }) => account?.email);
  const [openField, setOpenField] = useState<SearchField>();
  const { control, formState, handleSubmit, setValue } = useSchemaForm(detailsSchema, initialDetails);
  const [name, currency, timeZone] = useWatch({ control, name: ['name', 'currency', 'timeZone'] });
  const submitForm = handleSubmit((details) => onSubmit(details));
  const fieldTexts = { currency: `${getCurrencyName(currency)} (${currency})`, timeZone: getTimeZoneCity(timeZone) };

  function selectValue(field: SearchField, value: string): void {
    setValue(field, field === 'timeZone' ? resolveTimeZone(value) : value, { shouldValidate: true });
    setOpenField(undefined);
  }

  async function handleSignOut(): Promise<void> {
    if (name.trim() === '' || (await confirmDiscard())) await signOut();
  }

  return (
    <StepScreen
      stepNumber={1}
      picture={<Logo size={88} />}
      title={t('setup.family.title')}
      hint={t('setup.family.hint')}
      footer={<Button label={t('common.continue')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('settings.name.title')}
        placeholder={t('settings.name.placeholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {(['currency', 'timeZone'] as const).map((field) => (
        <Field key={field} label={t(`settings.${field}.title`)} error={formState.errors[field]?.message}>
          <FieldButton
            label={t(`settings.${field}.title`)}
            text={fieldTexts[field]}
            icon="chevron-down"
            expanded={openField === field}
            onPress={() => setOpenField(field)}
          />
        </Field>
      ))}
      <View className="grow items-center justify-end">
        <Text variant="caption" tone="soft" className="text-center">
          {t('setup.signedInAs', { email })}
        </Text>
        <Button
          variant="ghost"
          size="sm"
          className="-mb-3"
          label={t('settings.signOut.title')}
          onPress={handleSignOut}
        />
      </View>
      {openField && (
        <SearchSheet
          field={openField}
          value={openField === 'currency' ? currency : timeZone}
          onSelect={(value) => selectValue(openField, value)}
          onClose={() => setOpenField(undefined)}
        />
      )}
    </StepScreen>
  );
}
