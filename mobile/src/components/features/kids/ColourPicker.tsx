import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { childColours, readableTone } from '../../../theme';
import { cn, Field, Icon } from '../../ui';

interface ColourPickerProps {
  value: string;
  onChange: (hex: string) => void;
}

export function ColourPicker({ value, onChange }: ColourPickerProps): ReactElement {
  const { t } = useTranslation();
  const label = t('kids.profile.colour');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="-mx-1 flex-row flex-wrap">
        {childColours.map(({ name, hex }) => (
          <Pressable
            key={hex}
            role="radio"
            aria-label={t(`common.colours.${name}`)}
            aria-checked={hex === value}
            onPress={() => onChange(hex)}
            className={cn(
              'h-12 w-1/4 rounded-row border-2 p-0.5 active:opacity-60',
              hex === value ? 'border-ink' : 'border-transparent',
            )}
          >
            <View className="flex-1 items-center justify-center rounded-input" style={{ backgroundColor: hex }}>
              {hex === value && <Icon name="checkmark" tone={readableTone(hex)} size={22} />}
            </View>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
