import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare global {
  /** Set by browser tests, each of which runs a server of its own. */
  var PAINTJAR_API_URL: string | undefined;
}

function bundleHost(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

export function devApiUrl(): string {
  const configured: unknown = globalThis.PAINTJAR_API_URL ?? process.env.EXPO_PUBLIC_API_URL;
  return typeof configured === 'string' && configured !== '' ? configured : `http://${bundleHost()}:3000`;
}
