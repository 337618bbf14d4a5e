import type { ProFeature } from '@paintjar/core';
import { PaywallScreen } from './PaywallScreen';
import { SmallPrintScreen } from './SmallPrintScreen';

export type ProRoutes = {
  Paywall: { feature?: ProFeature } | undefined;
  Privacy: undefined;
  Terms: undefined;
};

export const proScreens = { Paywall: PaywallScreen, Privacy: SmallPrintScreen, Terms: SmallPrintScreen };
