export { readableTone, withAlpha } from './contrast';
export { childColours, palettes, type Palette, type Scheme, type TextTone, type Tone } from './palette';
export { loadThemeChoice, setThemeChoice, themeChoices, useThemeChoice, type ThemeChoice } from './themeChoice';
export { ThemeProvider, usePalette, useScheme } from './ThemeProvider';
