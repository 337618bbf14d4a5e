import { phoneDevice } from './src/device';
import { start } from './src/start';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string' || apiUrl === '') {
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's address before building the app");
}

start({ apiUrl, device: phoneDevice });
