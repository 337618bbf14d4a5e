import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { services } from '../../services/appServices';
import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

interface StepperProps extends FieldProps {
  /** A whole number; `format` can show it in other units. */
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
}

export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
  ...field
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { label } = field;

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    services().device.screenReader.announceMessage(format(nextValue));
  }

  return (
    <Field {...field}>
      <View
        role="group"
        aria-label={label}
        className="flex-row items-center rounded-button border border-soft/25 bg-field p-1"
      >
        <IconButton
          icon="remove"
          tint="primary"
          className="rounded-[10px]"
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => changeValue(Math.max(min, value - step))}
        />
        <Text variant="heading" className="flex-1 text-center">
          {format(value)}
        </Text>
        <IconButton
          icon="add"
          tint="primary"
          className="rounded-[10px]"
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => changeValue(Math.min(max, value + step))}
        />
      </View>
    </Field>
  );
}
