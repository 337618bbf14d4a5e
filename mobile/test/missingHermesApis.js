// The static built-ins that Hermes 250829098.0 (React Native 0.86) lacks. ESLint and the Jest setup read this list.
const propertiesByObject = {
  Array: ['fromAsync'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
};

module.exports = Object.entries(propertiesByObject).flatMap(([object, properties]) =>
  properties.map((property) => ({ object, property })),
);
