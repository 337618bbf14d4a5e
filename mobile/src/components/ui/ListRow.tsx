import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { usePalette, withAlpha, type TextTone, type Tone } from '../../theme';
import { Card, type CardProps } from './Card';
import { Icon, IconWell, type IconName } from './Icon';
import { Text } from './Text';

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** The colour of the icon's well. */
  tone?: Tone;
  /** Stands in place of the icon. */
  leading?: ReactNode;
  /** Without a card of its own, for a row inside a card or sheet. */
  plain?: boolean;
  disabled?: boolean;
}

function rowClass(plain?: boolean): string {
  return cn(
    'min-h-14 flex-row items-center gap-3',
    plain ? 'rounded-none border-0 bg-transparent px-0 py-2' : 'rounded-2xl py-3',
  );
}

interface ValueProps {
  value?: string;
  valueTone?: TextTone;
}

function RowBody({ title, detail, icon, tone, leading, value, valueTone }: RowProps & ValueProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <IconWell icon={icon} tone={tone} />)}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow basis-28">
          <Text className="font-medium">{title}</Text>
          {!!detail && (
            <Text variant="caption" tone="soft">
              {detail}
            </Text>
          )}
        </View>
        {!!value && (
          <Text variant={valueTone ? 'strong' : 'body'} tone={valueTone ?? 'soft'} className="shrink">
            {value}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowProps, ValueProps, Omit<CardProps, 'children'> {
  /** Stands in place of the chevron; null leaves it out. A row with `onPress` must hold no other control. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  value,
  valueTone,
  trailing,
  plain,
  className,
  ...card
}: ListRowProps): ReactElement {
  return (
    <Card className={cn(rowClass(plain), className)} {...card}>
      <RowBody {...{ title, detail, icon, tone, leading, value, valueTone }} />
      {trailing === undefined && card.onPress ? <Icon name="chevron-forward" tone="soft" size={18} /> : trailing}
    </Card>
  );
}

interface ToggleRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, plain, disabled, ...body }: ToggleRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Card className={rowClass(plain)}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="-my-1 min-h-11 flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        <RowBody {...body} />
      </Pressable>
      <Switch
        aria-label={body.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        thumbColor={palette.white}
        trackColor={{ true: palette['primary-fill'], false: withAlpha(palette.soft, 0.5) }}
        // react-native-web has its own name for the thumb's colour when the switch is on.
        {...{ activeThumbColor: palette.white }}
      />
    </Card>
  );
}

export function CheckRow({ value, onChange, ...row }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={cn(
            'h-7 w-7 items-center justify-center rounded-lg border-2',
            value ? 'border-primary-fill bg-primary-fill' : 'border-soft',
          )}
        >
          {value && <Icon name="checkmark" tone="white" />}
        </View>
      }
    />
  );
}
