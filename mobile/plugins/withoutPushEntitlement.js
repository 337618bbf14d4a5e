const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always adds `aps-environment`, which local notifications do not need.
// Mods run in reverse order, so app.json must list this plugin before expo-notifications.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
