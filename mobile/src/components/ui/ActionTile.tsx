import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { Card, type CardProps } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { PressHandler } from './useGuardedPress';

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
