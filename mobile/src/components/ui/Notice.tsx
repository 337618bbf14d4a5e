import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import type { Action } from './useGuardedPress';

const icons: Partial<Record<Tone, IconName>> = { success: 'checkmark-circle', danger: 'alert-circle' };

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Whether a screen reader announces `message` when it appears. Defaults to true for the `danger` tone. */
  isAnnounced?: boolean;
  className?: string;
}

export function Notice({
  message,
  title,
  tone = 'primary',
  icon,
  action,
  isAnnounced = tone === 'danger',
  className,
}: NoticeProps): ReactElement {
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <Card
      tone={tone}
      role={tone === 'danger' ? 'alert' : 'status'}
      className={cn('flex-row flex-wrap items-center justify-end rounded-[14px] px-3.5 py-1', className)}
    >
      {/* No `shrink`: Yoga ignores the basis of a row's only flexible child if it can shrink, and `action` would not wrap. */}
      <View className="grow basis-48 flex-row items-center gap-2.5 py-2.5">
        <Icon name={icon ?? icons[tone] ?? 'information-circle'} tone={tone} />
        <View className="flex-1">
          {!!title && <Text variant="strong">{title}</Text>}
          <Text className={cn('text-[14px] leading-[20px]', !title && 'font-medium')}>{message}</Text>
        </View>
      </View>
      {action && <Button variant="ghost" size="sm" tone={tone} className="-mr-2" {...action} />}
    </Card>
  );
}
