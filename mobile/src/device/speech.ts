import { speak, stop } from 'expo-speech';
import type { Speech } from './types';

const CHILD_PACE = 0.9;

export const speech: Speech = {
  async speak(text, language) {
    await stop();
    await new Promise<void>((resolve, reject) =>
      speak(text, {
        language,
        rate: CHILD_PACE,
        // The app's default audio session is muted by an iPhone's silent switch.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      }),
    );
  },
  stop,
};
