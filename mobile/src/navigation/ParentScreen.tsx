import { DrawerActions, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SyncIndicator } from '../components/features/sync/SyncIndicator';
import { Screen, useIsWide, type ScreenProps } from '../components/layout';
import { IconButton } from '../components/ui';
import { useTranslation } from '../i18n';
import { isDrawerRoute } from './routes';

/** A screen of the parent's stack: with the menu and sync status if the drawer opened it, and with Back otherwise. */
export function ParentScreen({ actions, ...props }: Omit<ScreenProps, 'leading'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isWide = useIsWide();

  if (!isDrawerRoute(route)) {
    const back = <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />;
    return <Screen {...props} leading={back} actions={actions} />;
  }
  return (
    <Screen
      {...props}
      leading={
        !isWide && (
          <IconButton
            icon="menu"
            label={t('nav.openMenu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )
      }
      actions={
        <>
          <SyncIndicator />
          {actions}
        </>
      }
    />
  );
}
