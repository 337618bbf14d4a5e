import { AttentionScreen } from './AttentionScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  Attention: undefined;
};

export const settingsScreens = { Settings: SettingsScreen, Attention: AttentionScreen };
