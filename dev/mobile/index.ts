import { start } from '@paintjar/mobile/src/start';
import { createElement, type ReactElement } from 'react';
import { devApiUrl } from './apiUrl';
import { BillingPanel } from './billing/BillingPanel';
import { LocalBilling } from './billing/LocalBilling';
import { loadDevice } from './device';

declare global {
  /** Set by browser tests, so that journeys and screenshots show only the product. */
  var PAINTJAR_HIDE_DEV_TOOLS: boolean | undefined;
}

const device = loadDevice();
const billing = new LocalBilling(device);

function DevTools(): ReactElement {
  return createElement(BillingPanel, { billing });
}

start({ apiUrl: devApiUrl(), device, billing, Overlay: globalThis.PAINTJAR_HIDE_DEV_TOOLS ? undefined : DevTools });
