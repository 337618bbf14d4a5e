import { fields, toAsciiDigits, type Child } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTranslation } from '../../../i18n';
import { childColours } from '../../../theme';
import { Avatar, Button, FormTextField, Sheet, type PressHandler } from '../../ui';
import { ColourPicker } from './ColourPicker';

export type ChildProfile = Pick<Child, 'name' | 'birthYear' | 'colour'>;

const typedYear = z
  .string()
  .transform((text) => toAsciiDigits(text).replace(/\s/g, ''))
  .pipe(z.string().regex(/^(\d{4})?$/, 'birthYearInvalid'))
  .transform((digits) => (digits ? Number(digits) : null))
  .pipe(fields.birthYear.refine((year) => year <= new Date().getFullYear(), 'birthYearInvalid').nullable());

const profileSchema = z.object({ name: fields.name, birthYear: typedYear, colour: fields.colour });

function freeColour(taken: readonly string[]): string {
  return (childColours.find(({ hex }) => !taken.includes(hex)) ?? childColours[taken.length % childColours.length]).hex;
}

interface ChildFormProps {
  /** Leave it out to add a child. */
  child?: ChildProfile;
  /** A new child starts on a colour that is not among these. */
  takenColours: readonly string[];
  /** The caller closes the sheet once the profile is kept. It may return a promise. */
  onSave: (profile: ChildProfile) => unknown;
  onClose: () => void;
  onRemove?: PressHandler;
}

/** It reads no family data, so Family Setup can use it too. */
export function ChildSheet({ visible, ...form }: ChildFormProps & { visible: boolean }): ReactElement | null {
  return visible ? <ChildForm {...form} /> : null;
}

function ChildForm({ child, takenColours, onSave, onClose, onRemove }: ChildFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setValue, setFocus } = useSchemaForm(profileSchema, {
    name: child?.name ?? '',
    birthYear: String(child?.birthYear ?? ''),
    colour: child?.colour ?? freeColour(takenColours),
  });
  const [name, colour] = useWatch({ control, name: ['name', 'colour'] });

  return (
    <Sheet
      title={child ? t('kids.profile.editTitle', { name: child.name }) : t('kids.addChild')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={child ? t('common.save') : t('kids.profile.add')}
          onPress={handleSubmit((profile) => onSave(profile))}
        />
      }
    >
      <View className="flex-row items-start gap-3">
        <View className="pt-[22px]">
          <Avatar name={name.trim() || '?'} colour={colour} size={52} />
        </View>
        <FormTextField
          control={control}
          name="name"
          label={t('kids.profile.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('birthYear')}
          className="flex-1"
        />
      </View>
      <FormTextField
        control={control}
        name="birthYear"
        label={t('kids.profile.birthYear')}
        placeholder={t('kids.profile.birthYearPlaceholder')}
        hint={t('kids.profile.birthYearHint')}
        inputMode="numeric"
      />
      <ColourPicker value={colour} onChange={(hex) => setValue('colour', hex, { shouldDirty: true })} />
      {onRemove && (
        <Button
          variant="ghost"
          size="sm"
          tone="danger"
          icon="trash-outline"
          label={t('kids.profile.remove')}
          onPress={onRemove}
        />
      )}
    </Sheet>
  );
}
