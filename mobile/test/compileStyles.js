// Jest's globalSetup. Compiles global.css to the native style data that Metro puts in a phone bundle.
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
const tailwindcss = require('tailwindcss');

module.exports = async function compileStyles(_globalConfig, { cacheDirectory }) {
  // NativeWind's preset emits web CSS unless NATIVEWIND_OS names a phone platform.
  process.env.NATIVEWIND_OS = 'ios';
  const inputPath = require.resolve('../global.css');
  const processor = postcss([tailwindcss(require('../tailwind.config.js'))]);
  const { css } = await processor.process(readFileSync(inputPath, 'utf8'), { from: inputPath });

  process.env.NATIVE_STYLES_PATH = path.join(cacheDirectory, 'paintjar-styles.json');
  mkdirSync(cacheDirectory, { recursive: true });
  writeFileSync(process.env.NATIVE_STYLES_PATH, JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 })));
};
