import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { weekdayName } from '../../i18n';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';

const WEEK = [1, 2, 3, 4, 5, 6, 7];
const WIDTH_FOR_ONE_ROW = 372;

type WeekdayPickerProps = FieldProps &
  (
    | { multiple?: false; value: number; onChange: (weekday: number) => void }
    | { multiple: true; value: readonly number[]; onChange: (weekdays: number[]) => void }
  );

/** Monday is 1. */
export function WeekdayPicker(props: WeekdayPickerProps): ReactElement {
  const { label, hint, error, className, multiple } = props;
  const { width, fontScale } = useWindowDimensions();
  const oneRow = width / fontScale >= WIDTH_FOR_ONE_ROW;
  const chosen = props.multiple ? props.value : [props.value];

  function choose(weekday: number): void {
    if (props.multiple) props.onChange(WEEK.filter((day) => chosen.includes(day) !== (day === weekday)));
    else props.onChange(weekday);
  }

  return (
    <Field {...{ label, hint, error, className }}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} className="flex-row flex-wrap gap-1">
        {WEEK.map((day) => (
          <Chip
            key={day}
            role={multiple ? 'checkbox' : 'radio'}
            label={weekdayName(day, 'short')}
            aria-label={weekdayName(day)}
            selected={chosen.includes(day)}
            onPress={() => choose(day)}
            className={cn('rounded-xl px-1', oneRow ? 'grow' : 'min-w-[23.5%]')}
          />
        ))}
      </View>
    </Field>
  );
}
