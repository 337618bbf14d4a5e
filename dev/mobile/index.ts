import { start } from '@paintjar/mobile/src/start';
import { devApiUrl } from './apiUrl';
import { LocalBilling } from './billing/LocalBilling';
import { loadDevice } from './device';

const device = loadDevice();

start({ apiUrl: devApiUrl(), device, billing: new LocalBilling(device) });
