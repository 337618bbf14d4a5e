import { start } from '@paintjar/mobile/src/start';
import { devApiUrl } from './apiUrl';
import { loadDevice } from './device';

start({ apiUrl: devApiUrl(), device: loadDevice() });
