// NativeWind ignores `className` under Jest until its components and the output of compileStyles.js are registered.
const { StyleSheet } = require('nativewind');
const { setupAllComponents } = require('react-native-css-interop/test');

beforeEach(() => {
  setupAllComponents();
  StyleSheet.registerCompiled(require(process.env.NATIVE_STYLES_PATH));
});
