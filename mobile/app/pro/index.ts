import type { ProFeature } from '@paintjar/core';

export type ProRoutes = {
  Paywall: { feature?: ProFeature } | undefined;
};

export const proScreens = {};
