import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

export function FieldError({ message, className }: { message: string; className?: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View className={cn('flex-row items-start gap-1.5', className)}>
      <Icon name="alert-circle" tone="danger" size={17} />
      <Text role="alert" variant="caption" tone="danger" className="shrink font-medium">
        {message}
      </Text>
    </View>
  );
}

/** A label above any control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  counter,
  className,
  children,
}: PropsWithChildren<FieldProps & { counter?: ReactElement }>): ReactElement {
  return (
    <View className={cn('gap-1.5', className)}>
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="label" tone="soft" className="shrink">
          {label}
        </Text>
        {counter}
      </View>
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        !!hint && (
          <Text variant="caption" tone="soft">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
