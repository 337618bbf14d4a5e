export type SettingsRoutes = {
  Settings: undefined;
  Attention: undefined;
};

export const settingsScreens = {};
