import type { ComponentType } from 'react';
import type { DeviceServices } from '../device/types';
import type { BillingService } from './billing';

/** What an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  billing?: BillingService;
  device: DeviceServices;
  /** Drawn over every screen. */
  Overlay?: ComponentType;
}

let provided: AppServices | undefined;

export function provideServices(appServices: AppServices): void {
  provided = appServices;
}

/** Call it when a service is needed, not while a module loads: imports run before the entry point does. */
export function services(): AppServices {
  if (!provided) throw new Error('The entry point has not handed in its services yet');
  return provided;
}
