import { colorScheme } from 'nativewind';
import { create } from 'zustand';
import { services } from '../services/appServices';

export const themeChoices = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof themeChoices)[number];

const STORAGE_KEY = 'theme';

export const useThemeChoice = create<ThemeChoice>(() => 'system');

function apply(choice: ThemeChoice): void {
  useThemeChoice.setState(choice, true);
  // The system's own keyboards, pickers and dialogs follow this.
  colorScheme.set(choice);
}

export async function loadThemeChoice(): Promise<void> {
  const stored = await services().device.storage.get(STORAGE_KEY);
  apply(themeChoices.find((choice) => choice === stored) ?? 'system');
}

export async function setThemeChoice(choice: ThemeChoice): Promise<void> {
  apply(choice);
  await services().device.storage.set(STORAGE_KEY, choice);
}
