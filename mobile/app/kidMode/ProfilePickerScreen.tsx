import type { Child } from '@paintjar/core';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { EmptyArt } from '../../src/components/art';
import { KidScreen } from '../../src/components/features/kidMode/KidScreen';
import { Avatar, EmptyState, Text } from '../../src/components/ui';
import { useTranslation } from '../../src/i18n';
import { selectChild } from '../../src/stores/kidModeStore';

export function ProfilePickerScreen({ profiles }: { profiles: Child[] }): ReactElement {
  const { t } = useTranslation();
  if (profiles.length === 0) {
    return (
      <KidScreen>
        <EmptyState
          picture={<EmptyArt subject="kids" size={160} />}
          title={t('kidMode.noChildren.title')}
          hint={t('kidMode.noChildren.hint')}
        />
      </KidScreen>
    );
  }
  return (
    <KidScreen className="justify-center gap-6 pb-16">
      <Text role="heading" variant="amount" className="text-center">
        {t('kidMode.chooseProfile')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-y-6">
        {profiles.map(({ id, name, colour }) => (
          <Pressable
            key={id}
            role="button"
            aria-label={name}
            onPress={() => selectChild(id)}
            className="w-36 items-center gap-2 px-1 active:opacity-70"
          >
            <Avatar name={name} colour={colour} size={116} />
            <Text variant="heading" numberOfLines={2} className="max-w-full text-center">
              {name}
            </Text>
          </Pressable>
        ))}
      </View>
    </KidScreen>
  );
}
