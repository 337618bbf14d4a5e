const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter((p) => p.key !== key), { type: 'property', key, value: '256' }];
    return mod;
  });
