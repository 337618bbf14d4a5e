import '../global.css';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClient } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { AppProviders } from './components/layout/AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { provideServices, services, type AppServices } from './services/appServices';
import { loadThemeChoice } from './theme';

// A call fails at once, offline too, so that its screen can say why and offer Try again.
const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

function App(): ReactElement | null {
  const { Overlay } = services();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // Neither is worth keeping a family from its savings: without them the app opens in the system's theme.
    void Promise.all([loadThemeChoice(), Ionicons.loadFont()])
      .catch(console.error)
      .finally(() => setReady(true));
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <AppProviders queryClient={queryClient}>
      <RootNavigator />
      {Overlay && <Overlay />}
    </AppProviders>
  );
}

export function start(appServices: AppServices): void {
  provideServices(appServices);
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
