import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { readableTone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { tints } from './tints';

interface AvatarProps {
  name: string;
  colour: string;
  size?: number;
}

/** Decoration only: the name must also stand beside it. */
export function Avatar({ name, colour, size = 40 }: AvatarProps): ReactElement {
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colour }}
    >
      <Text
        variant="heading"
        tone={readableTone(colour)}
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {initial.toLocaleUpperCase()}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className="min-w-[22px] items-center rounded-full bg-primary-fill px-1.5 py-0.5">
      <Text variant="caption" tone="white" className="font-bold">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export function ProBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={cn('flex-row items-center gap-1 rounded-lg border px-1.5 py-0.5', tints.gold)}>
      <Icon name="diamond" tone="gold" size={11} />
      <Text variant="label" tone="gold" className="text-[11px] font-bold leading-[16px]">
        {t('common.pro')}
      </Text>
    </View>
  );
}
