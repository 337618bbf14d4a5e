import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
// Metro does not tree-shake, so the package index would load all of date-fns at launch.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { FieldButton } from '../components/ui/FieldButton';
import { deviceLocale, useTranslation } from '../i18n';
import { useScheme } from '../theme';
import type { DateFieldProps } from './types';

export function DateField({ label, value, onChange, min, max }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const scheme = useScheme();
  const [unfolded, setUnfolded] = useState(false);
  const expanded = unfolded && value !== null;
  const choose = (date: Date): void => onChange(format(date, 'yyyy-MM-dd'));
  const picker = {
    mode: 'date' as const,
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
    onValueChange: (_event: unknown, date: Date) => choose(date),
  };

  function open(): void {
    const today = format(new Date(), 'yyyy-MM-dd');
    const nearestAllowed = min && today < min ? min : max && today > max ? max : today;
    const first = value ?? nearestAllowed;
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, value: parseISO(first) });
    // The wheel reports only a change, so the date that it opens on counts as chosen.
    if (value === null) onChange(first);
    setUnfolded(!expanded);
  }

  const text = value
    ? parseISO(value).toLocaleDateString(deviceLocale(), { year: 'numeric', month: 'long', day: 'numeric' })
    : t('common.chooseDate');
  return (
    <>
      <FieldButton label={label} text={text} icon="calendar-outline" expanded={expanded} onPress={open} />
      {expanded && (
        <DateTimePicker
          {...picker}
          testID="date-wheel"
          display="spinner"
          themeVariant={scheme}
          value={parseISO(value)}
        />
      )}
    </>
  );
}
