import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { Icon } from './Icon';
import { Text } from './Text';

interface MoreOptionsProps extends PropsWithChildren {
  label?: string;
  initiallyOpen?: boolean;
  /** Opens it, as when a field inside has an error. */
  forceOpen?: boolean;
}

export function MoreOptions({ label, initiallyOpen = false, forceOpen, children }: MoreOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(initiallyOpen);
  if (forceOpen && !open) setOpen(true);
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-11 flex-row items-center gap-1 active:opacity-60"
      >
        <Text variant="strong" tone="primary" className="shrink">
          {label ?? t('common.moreOptions')}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="primary" size={17} />
      </Pressable>
      {open && <View className="gap-4 pt-1">{children}</View>}
    </View>
  );
}
