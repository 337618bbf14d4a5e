import type { ReactElement } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FieldButtonProps {
  label: string;
  text: string;
  icon: IconName;
  expanded: boolean;
  onPress: () => void;
}

/** Looks like a text field and opens one of the system's pickers. */
export function FieldButton({ label, text, icon, expanded, onPress }: FieldButtonProps): ReactElement {
  function open(): void {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      aria-expanded={expanded}
      onPress={open}
      className="min-h-[52px] flex-row items-center gap-2 rounded-input border border-soft/25 bg-field px-3.5 py-2 active:opacity-70"
    >
      <Text className="flex-1 text-[16px]">{text}</Text>
      <Icon name={icon} tone="soft" />
    </Pressable>
  );
}
