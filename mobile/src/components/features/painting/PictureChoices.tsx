import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { cn, Icon, Text } from '../../ui';

interface PictureChoicesProps<Value> {
  /** Read out but not drawn. */
  label: string;
  choices: readonly { value: Value; label: string; picture: number }[];
  value: string;
  onChange: (value: Value) => void;
}

/** Radio buttons that are pictures, three to a row. */
export function PictureChoices<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: PictureChoicesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="-mx-1 flex-row flex-wrap gap-y-2">
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            className="w-1/3 gap-0.5 active:opacity-70"
          >
            <View
              aria-hidden
              className={cn('rounded-row border-2 p-0.5', isChosen ? 'border-primary-fill' : 'border-transparent')}
            >
              <View className="aspect-[4/3] w-full overflow-hidden rounded-input bg-input">
                <Image source={choice.picture} style={StyleSheet.absoluteFill} />
              </View>
              {isChosen && (
                <View className="absolute right-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full border-2 border-white bg-primary-fill">
                  <Icon name="checkmark" tone="white" size={14} />
                </View>
              )}
            </View>
            <Text
              variant="caption"
              tone={isChosen ? 'primary' : 'ink'}
              maxFontSizeMultiplier={1.4}
              className={cn('text-center', isChosen && 'font-semibold')}
            >
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
