import { createDrawerNavigator } from '@react-navigation/drawer';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { choreScreens } from '../../app/chores';
import { kidScreens } from '../../app/kids';
import { lessonScreens } from '../../app/lessons';
import { proScreens } from '../../app/pro';
import { questlineScreens } from '../../app/questlines';
import { scoreScreens } from '../../app/score';
import { settingsScreens } from '../../app/settings';
import { studioScreens } from '../../app/studio';
import { useIsWide } from '../components/layout';
import { usePalette, useScheme } from '../theme';
import { DrawerMenu } from './DrawerMenu';
import { navigationRef } from './navigationRef';
import { isDrawerRoute } from './routes';

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();

const screens = {
  ...questlineScreens,
  ...kidScreens,
  ...choreScreens,
  ...lessonScreens,
  ...scoreScreens,
  ...studioScreens,
  ...settingsScreens,
  ...proScreens,
};

function ParentStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, screen]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={screen as ComponentType}
          options={({ route }) => (isDrawerRoute(route) ? { animation: 'none', gestureEnabled: false } : {})}
        />
      ))}
    </Stack.Navigator>
  );
}

/** One stack sits inside the drawer, so a tablet keeps its menu beside every screen and Back always leads Home. */
export function ParentNavigator(): ReactElement {
  const palette = usePalette();
  const isWide = useIsWide();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background: palette.page, card: palette.card, border: palette.line };
  return (
    <NavigationContainer ref={navigationRef} theme={{ ...base, colors }} documentTitle={{ enabled: false }}>
      <Drawer.Navigator
        drawerContent={(props) => <DrawerMenu {...props} />}
        screenOptions={({ navigation }) => ({
          headerShown: false,
          drawerType: isWide ? 'permanent' : 'front',
          drawerStyle: { width: isWide ? 216 : 288 },
          overlayColor: palette.scrim,
          swipeEnabled: isDrawerRoute(navigation.getState().routes[0].state?.routes.at(-1) ?? { name: 'Home' }),
        })}
      >
        <Drawer.Screen name="Parent" component={ParentStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
