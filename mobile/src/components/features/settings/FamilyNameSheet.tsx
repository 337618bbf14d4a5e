import { fields, LIMITS } from '@paintjar/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useFamily } from '../../../hooks/useFamily';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTranslation } from '../../../i18n';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { Button, FormTextField, Sheet, useGuardedPress } from '../../ui';

const nameSchema = z.object({ name: fields.name });

export function FamilyNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const family = useFamily();
  const { control, formState, handleSubmit } = useSchemaForm(nameSchema, { name: family.name });
  const { press: saveName, busy } = useGuardedPress(
    handleSubmit(async ({ name }) => {
      if (name === family.name || (await submitOrWarn({ kind: 'family.edit', data: { name } })).ok) onClose();
    }),
  );

  return (
    <Sheet
      title={t('settings.name.editTitle')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={busy} onPress={saveName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('settings.name.title')}
        limit={LIMITS.nameLength}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}
