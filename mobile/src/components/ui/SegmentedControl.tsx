import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** Read out but not drawn; wrap the control in a Field to show one. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-button bg-input p-0.5">
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          className={cn(
            'grow rounded-xl px-2.5',
            option.value === value ? 'border-primary/50 bg-card' : 'border-transparent bg-transparent',
          )}
        />
      ))}
    </View>
  );
}
