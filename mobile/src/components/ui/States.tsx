import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { usePalette, type Tone } from '../../theme';
import { Button } from './Button';
import { IconWell, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import type { Action, PressHandler } from './useGuardedPress';

interface EmptyStateProps {
  title: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the icon. */
  picture?: ReactNode;
  action?: Action;
}

export function EmptyState({ title, hint, icon, tone, picture, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-8">
      {picture ?? (icon && <IconWell icon={icon} tone={tone} size="lg" />)}
      <View className="w-full max-w-80 gap-1">
        <Text role="heading" aria-level={2} variant="heading" className="text-center">
          {title}
        </Text>
        {!!hint && (
          <Text tone="soft" className="text-center">
            {hint}
          </Text>
        )}
      </View>
      {action && <Button className="min-w-48" {...action} />}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center gap-3 px-4 py-8">
      <ActivityIndicator aria-label={label ?? t('common.loading')} size="large" color={palette.primary} />
      {!!label && (
        <Text tone="soft" className="text-center">
          {label}
        </Text>
      )}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  hint?: string;
  icon?: IconName;
  onRetry: PressHandler;
}

export function ErrorState({ title, hint, icon = 'alert-circle-outline', onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const heading = title ?? t('common.failed.title');
  useAnnouncement(heading);
  return (
    <View role="alert" className="grow">
      <EmptyState
        icon={icon}
        tone="danger"
        title={heading}
        hint={hint}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </View>
  );
}
