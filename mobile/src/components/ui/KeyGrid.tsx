import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { services } from '../../services/appServices';
import { Icon } from './Icon';
import { Text } from './Text';

export const DELETE_KEY = 'delete';

interface KeyGridProps {
  onKey: (key: string) => void;
  decimalKey?: string;
  round?: boolean;
  disabled?: boolean;
}

export const KeyGrid = memo(function KeyGrid({ onKey, decimalKey = '', round, disabled }: KeyGridProps): ReactElement {
  const { t } = useTranslation();
  const rows = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [decimalKey, '0', DELETE_KEY],
  ];
  const labels: Partial<Record<string, string>> = {
    [DELETE_KEY]: t('common.deleteDigit'),
    [decimalKey]: t('common.decimalKey'),
  };
  const shape = round ? 'h-[72px] w-[72px] rounded-full' : 'h-[52px] flex-1 rounded-button';

  function press(key: string): void {
    onKey(key);
    services().device.haptics.tap();
  }

  return (
    <View className={cn(round ? 'gap-3' : 'gap-1.5', disabled && 'opacity-40')}>
      {rows.map((keys) => (
        <View key={keys[1]} className={cn('flex-row justify-center', round ? 'gap-6' : 'gap-1.5')}>
          {keys.map((key) =>
            key === '' ? (
              <View key={key} className={shape} />
            ) : (
              <Pressable
                key={key}
                role="button"
                aria-label={labels[key] ?? key}
                disabled={disabled}
                onPress={() => press(key)}
                className={cn(
                  'items-center justify-center active:bg-primary/20',
                  shape,
                  !labels[key] && (round ? 'border border-line bg-field' : 'bg-input'),
                )}
              >
                {key === DELETE_KEY ? (
                  <Icon name="backspace-outline" size={26} />
                ) : (
                  <Text
                    variant="title"
                    className={cn('font-semibold', round && 'text-[28px] font-medium leading-[34px]')}
                  >
                    {key}
                  </Text>
                )}
              </Pressable>
            ),
          )}
        </View>
      ))}
    </View>
  );
});
