import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { CommonActions } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { KidModeButton } from '../components/features/kidMode/KidModeButton';
import { useIsWide } from '../components/layout';
import { cn, CountBadge, Icon, Logo, Text } from '../components/ui';
import { useFamily } from '../hooks/useFamily';
import { useTranslation } from '../i18n';
import { useFamilyStore } from '../stores/familyStore';
import { useSyncStore } from '../stores/syncStore';
import { navigationRef } from './navigationRef';
import { isSection, SECTIONS, type Section } from './routes';

interface MenuItemProps {
  section: Section;
  isActive: boolean;
  count?: number;
  onSelect: (section: Section) => void;
}

const MenuItem = memo(function MenuItem({ section, isActive, count = 0, onSelect }: MenuItemProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`nav.sections.${section}`);
  const tone = isActive ? 'primary' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? t('nav.waiting', { label, count }) : label}
      onPress={() => onSelect(section)}
      className={cn(
        'min-h-12 flex-row items-center gap-3 rounded-button px-3 py-1 active:opacity-60',
        isActive && 'bg-primary/10',
      )}
    >
      <Icon name={isActive ? SECTIONS[section] : `${SECTIONS[section]}-outline`} tone={tone} size={22} />
      <Text variant="strong" tone={tone} className="flex-1">
        {label}
      </Text>
      {count > 0 && <CountBadge count={count} />}
    </Pressable>
  );
});

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useFamily();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const isHidden = !useIsWide() && !isOpen;
  const counts: Partial<Record<Section, number>> = {
    Chores: useFamilyStore((family) => Object.keys(family.state.choreCompletions).length),
    Settings: useSyncStore(({ attention }) => attention.length),
  };
  const stack = state.routes[0].state?.routes.map((route) => route.name) ?? ['Home'];

  const openSection = useLatestCallback((section: Section): void => {
    navigation.closeDrawer();
    if (stack.at(-1) === section) return;
    // A single action, so that `useDiscardGuard` cancels or resumes the whole navigation.
    navigationRef.dispatch(({ routes: [{ key, name }] }) => {
      const homeRoute = { key, name };
      return CommonActions.reset({ routes: section === 'Home' ? [homeRoute] : [homeRoute, { name: section }] });
    });
  });

  return (
    <View
      role="navigation"
      aria-label={t('nav.menu')}
      aria-hidden={isHidden}
      className={cn('flex-1', isHidden && 'web:invisible')}
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
    >
      <ScrollView contentContainerClassName="grow gap-1 p-3">
        <View className="flex-row items-center gap-3 px-1 pb-4 pt-3">
          <Logo size={44} />
          <View className="flex-1">
            <Text variant="heading">{t('common.appName')}</Text>
            <Text variant="caption" tone="soft" numberOfLines={2}>
              {name}
            </Text>
          </View>
        </View>
        {(Object.keys(SECTIONS) as Section[]).map((section) => (
          <MenuItem
            key={section}
            section={section}
            isActive={section === stack.filter(isSection).at(-1)}
            count={counts[section]}
            onSelect={openSection}
          />
        ))}
        <View className="grow justify-end pt-4">
          <KidModeButton />
        </View>
      </ScrollView>
    </View>
  );
}
