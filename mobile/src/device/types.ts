import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

/** Keys may hold only letters, digits, ".", "-" and "_". */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (online: boolean) => void): () => void;
}

/** Image files kept for one account. A uri holds only until the app closes, so store the name instead. */
export interface ImageFiles {
  /** `name` is a file name with its extension and no folder. Returns a uri that can be displayed. */
  keep(userId: string, name: string, bytes: Uint8Array): Promise<string>;
  find(userId: string, name: string): Promise<string | null>;
  /** The uri of an image that is bundled with the app. */
  bundledUri(assetModule: number): Promise<string>;
  /** Takes a uri from one of the calls above, or a bundled image's module. */
  read(source: string | number): Promise<Uint8Array>;
  remove(userId: string, name: string): Promise<void>;
  clear(userId: string): Promise<void>;
}

export interface Photos {
  /** Asks for add-only access, then saves the image as a JPEG. */
  save(imageUri: string): Promise<'saved' | 'denied'>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Documents {
  /** Images in the page must be data uris. Closing the print dialog is not a failure. */
  print(html: string): Promise<void>;
  share(file: TextFile): Promise<void>;
  /** Deletes the temporary files that `share` wrote. */
  clearSharedFiles(): void;
}

export interface Speech {
  /** Interrupts what is being read, and resolves once the text has been read or stopped. */
  speak(text: string, language: string): Promise<void>;
  stop(): Promise<void>;
}

export interface WeeklyReminder {
  /** Monday is 1. */
  weekday: number;
  hour: number;
  minute: number;
  title: string;
  body: string;
}

export interface Reminders {
  askPermission(): Promise<'granted' | 'denied'>;
  /** Replaces the reminder that was scheduled before. */
  scheduleWeekly(reminder: WeeklyReminder): Promise<void>;
  cancel(): Promise<void>;
}

export interface Haptics {
  tap(): void;
  success(): void;
  error(): void;
}

/** VoiceOver or TalkBack. The calls have no effect while it is off. */
export interface ScreenReader {
  announceMessage(message: string): void;
  moveFocus(element: HostInstance): void;
}

/** Dates are 'yyyy-MM-dd'. */
export interface DateFieldProps {
  label: string;
  value: string | null;
  onChange: (value: string | null) => void;
  min?: string;
  max?: string;
}

export interface DeviceServices {
  storage: KeyValueStore;
  secrets: SecretStore;
  network: Network;
  images: ImageFiles;
  photos: Photos;
  documents: Documents;
  speech: Speech;
  reminders: Reminders;
  haptics: Haptics;
  screenReader: ScreenReader;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
  DateField: ComponentType<DateFieldProps>;
}
