import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateFieldProps } from '../../device/types';
import { useTranslation } from '../../i18n';
import { services } from '../../services/appServices';
import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';

interface DateInputProps extends FieldProps, DateFieldProps {
  clearable?: boolean;
}

export function DateInput({ hint, error, className, clearable = true, ...date }: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const { DateField } = services().device;
  return (
    <Field label={date.label} {...{ hint, error, className }}>
      <View className="flex-row items-start gap-1">
        <View className="flex-1">
          <DateField {...date} />
        </View>
        {clearable && date.value !== null && (
          <IconButton
            icon="close-circle"
            tone="soft"
            className="mt-1"
            label={t('common.clearDate')}
            onPress={() => date.onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}
