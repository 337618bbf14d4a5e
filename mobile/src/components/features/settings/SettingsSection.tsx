import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-2 pb-3">
      <Text role="heading" aria-level={2} variant="label" tone="soft" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
