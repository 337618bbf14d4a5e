import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { CHORE_ICONS, ChoreArt, type ChoreIcon } from '../../art';
import { cn, Field } from '../../ui';

interface ChoreIconPickerProps {
  value: string;
  onChange: (icon: ChoreIcon) => void;
}

export function ChoreIconPicker({ value, onChange }: ChoreIconPickerProps): ReactElement {
  const { t } = useTranslation();
  const label = t('chores.form.icon');
  return (
    <Field label={label}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-5"
      >
        <View role="radiogroup" aria-label={label} className="flex-row px-4">
          {CHORE_ICONS.map((icon) => (
            <Pressable
              key={icon}
              role="radio"
              aria-label={t(`chores.icons.${icon}`)}
              aria-checked={icon === value}
              onPress={() => onChange(icon)}
              className={cn(
                'rounded-row border-2 p-0.5 active:opacity-60',
                icon === value ? 'border-primary' : 'border-transparent',
              )}
            >
              <ChoreArt icon={icon} size={48} />
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </Field>
  );
}
