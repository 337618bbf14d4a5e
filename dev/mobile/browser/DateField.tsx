import type { DateFieldProps } from '@paintjar/mobile/src/device/types';
import { useScheme } from '@paintjar/mobile/src/theme';
import type { ReactElement } from 'react';

export function DateField({ label, value, onChange, min, max }: DateFieldProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      min={min}
      max={max ?? '9999-12-31'}
      onChange={(event) => onChange(event.target.value || null)}
      style={{ colorScheme: useScheme() }}
      className="min-h-[52px] w-full rounded-input border border-soft/25 bg-field px-3.5 text-[16px] text-ink outline-none focus:border-primary"
    />
  );
}
