import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  /** Leave it out for a chip that acts as a button. With it the chip is a radio, unless `role` says checkbox. */
  selected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
}

export function Chip({ label, selected, icon, leading, className, ...props }: ChipProps): ReactElement {
  const tone = selected ? 'primary' : 'ink';
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      className={cn(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 active:opacity-60',
        selected ? 'border-primary bg-primary/10' : 'border-soft/25 bg-field',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {leading ?? (icon && <Icon name={icon} tone={tone} size={17} />)}
      <Text tone={tone} className="shrink text-[14px] font-semibold leading-[20px]">
        {label}
      </Text>
    </Pressable>
  );
}
