import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette, type Tone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  /** Read out but not drawn. */
  label: string;
  tone?: Tone;
  colour?: string;
  className?: string;
}

export function ProgressBar({ percent, label, tone, colour, className }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const filled = Math.min(100, Math.max(0, percent));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(filled)}
      className={cn('h-2 overflow-hidden rounded-full bg-line', className)}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${filled}%`, backgroundColor: colour ?? palette[tone ?? 'primary-fill'] }}
      />
    </View>
  );
}
