import { QueryClient } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppProviders } from '../src/components/layout/AppProviders';
import { phoneDevice } from '../src/device';
import { provideServices, type AppServices } from '../src/services/appServices';

/** Renders inside the app's providers, with the phone's own device services. */
export function renderOnPhone(element: ReactElement, services: Partial<AppServices> = {}) {
  provideServices({ apiUrl: 'http://paintjar.invalid', device: phoneDevice, ...services });
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  return render(element, {
    wrapper: ({ children }: PropsWithChildren) => <AppProviders queryClient={queryClient}>{children}</AppProviders>,
  });
}
