import { Picker } from '@react-native-picker/picker';
import { cssInterop } from 'nativewind';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { usePalette } from '../../theme';
import { Field, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import type { Option } from './SegmentedControl';

cssInterop(Picker, { className: 'style' });

interface PickerFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PickerField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: PickerFieldProps<Value>): ReactElement {
  const palette = usePalette();
  const [expanded, setExpanded] = useState(false);
  const picker = (
    <Picker
      accessibilityLabel={field.label}
      selectedValue={value}
      onValueChange={(_value, index) => onChange(options[index].value)}
      dropdownIconColor={palette.soft}
      itemStyle={{ color: palette.ink }}
      className="min-h-[50px] bg-transparent text-[16px] text-ink web:mx-2.5 web:*:bg-card"
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  // iOS draws a tall wheel, so it stays folded away until it is wanted.
  if (Platform.OS === 'ios') {
    return (
      <Field {...field}>
        <FieldButton
          label={field.label}
          text={options.find((option) => option.value === value)?.label ?? ''}
          icon={expanded ? 'chevron-up' : 'chevron-down'}
          expanded={expanded}
          onPress={() => setExpanded(!expanded)}
        />
        {expanded && picker}
      </Field>
    );
  }
  return (
    <Field {...field}>
      <View className="rounded-input border border-soft/25 bg-field">{picker}</View>
    </Field>
  );
}
