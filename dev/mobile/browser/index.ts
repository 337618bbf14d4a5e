import { toast } from '@paintjar/mobile/src/components/ui';
import type { DeviceServices, Network, Reminders, Speech } from '@paintjar/mobile/src/device/types';
import { DateField } from './DateField';
import { documents, photos } from './downloads';
import { images } from './images';
import { secrets, storage } from './stores';

const network: Network = {
  isOnline: () => Promise.resolve(navigator.onLine),
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: subscription.signal });
    window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
    return () => subscription.abort();
  },
};

const speech: Speech = {
  speak(text, language) {
    speechSynthesis.cancel();
    return new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = language;
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) =>
        error === 'canceled' || error === 'interrupted' ? resolve() : reject(new Error(error));
      speechSynthesis.speak(utterance);
    });
  },
  stop: () => Promise.resolve(speechSynthesis.cancel()),
};

// A closed tab cannot notify anyone, so the reminder is only noted where it can be inspected.
const reminders: Reminders = {
  askPermission: () => Promise.resolve('granted'),
  scheduleWeekly: (reminder) => Promise.resolve(localStorage.setItem('weekly-reminder', JSON.stringify(reminder))),
  cancel: () => Promise.resolve(localStorage.removeItem('weekly-reminder')),
};

const stayStill = (): void => undefined;

export const browserDevice: DeviceServices = {
  storage,
  secrets,
  network,
  images,
  photos,
  documents,
  speech,
  reminders,
  haptics: { tap: stayStill, success: stayStill, error: stayStill },
  // A browser's screen reader uses the ARIA roles and DOM focus instead.
  screenReader: { announceMessage: () => undefined, moveFocus: () => undefined },
  openSettings: () => Promise.resolve(toast({ tone: 'soft', message: 'On a phone this opens the system settings.' })),
  DateField,
};
