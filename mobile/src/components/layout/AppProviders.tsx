import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../../i18n';
import { ThemeProvider } from '../../theme';
import { OverlayHost } from '../ui/OverlayHost';
import { ErrorBoundary } from './ErrorBoundary';

export function AppProviders({ queryClient, children }: PropsWithChildren<{ queryClient: QueryClient }>): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <ErrorBoundary>
                  <OverlayHost>{children}</OverlayHost>
                </ErrorBoundary>
              </ThemeProvider>
            </I18nextProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
