import Ionicons from '@expo/vector-icons/Ionicons';
import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette, type TextTone, type Tone } from '../../theme';
import { tints } from './tints';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** For a colour outside the theme, such as a child's. */
  colour?: string;
}

export function Icon({ name, size = 20, tone = 'ink', colour }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={colour ?? palette[tone]} />;
}

const wells = {
  sm: { box: 'h-9 w-9 rounded-input', icon: 19 },
  md: { box: 'h-12 w-12 rounded-button', icon: 24 },
  lg: { box: 'h-16 w-16 rounded-full', icon: 28 },
};

interface IconWellProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof wells;
}

export function IconWell({ icon, tone = 'primary', size = 'sm' }: IconWellProps): ReactElement {
  return (
    <View className={cn('items-center justify-center', wells[size].box, tints[tone])}>
      <Icon name={icon} tone={tone} size={wells[size].icon} />
    </View>
  );
}
