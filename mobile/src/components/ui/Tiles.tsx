import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, type CardProps } from './Card';
import { Icon, IconWell, type IconName } from './Icon';
import { Text } from './Text';
import type { PressHandler } from './useGuardedPress';

interface StatTileProps extends Omit<CardProps, 'children'> {
  label: string;
  value: string;
  icon?: IconName;
}

/** Tiles share a `flex-row flex-wrap gap-3` parent equally. */
export function StatTile({ label, value, icon, tone, className, ...card }: StatTileProps): ReactElement {
  return (
    <Card className={cn('shrink grow basis-24 gap-2.5 rounded-[18px]', className)} {...card}>
      {icon && <IconWell icon={icon} tone={tone} />}
      <View>
        <Text variant="heading" className="font-extrabold">
          {value}
        </Text>
        <Text variant="caption" tone="soft">
          {label}
        </Text>
      </View>
    </Card>
  );
}

interface ActionTileProps extends Omit<CardProps, 'children'> {
  label: string;
  icon: IconName;
  onPress: PressHandler;
}

export function ActionTile({ label, icon, tone = 'primary', className, ...card }: ActionTileProps): ReactElement {
  return (
    <Card
      aria-label={label}
      tone={tone}
      className={cn('shrink grow basis-14 items-center gap-1.5 rounded-[18px] px-1', className)}
      {...card}
    >
      <Icon name={icon} tone={tone} size={22} />
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.5} className="text-center font-semibold">
        {label}
      </Text>
    </Card>
  );
}
