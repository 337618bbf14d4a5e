import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { channels } from './contrast';
import { palettes, type Palette, type Scheme } from './palette';
import { useThemeChoice } from './themeChoice';

function cssVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, value]) => [
        `--color-${name}`,
        value.startsWith('#') ? channels(value).join(' ') : value,
      ]),
    ),
  );
}

const variables = { light: cssVariables(palettes.light), dark: cssVariables(palettes.dark) };
const SchemeContext = createContext<Scheme>('light');

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = useThemeChoice();
  const scheme = choice === 'system' ? system : choice;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={variables[scheme]} className="flex-1 overflow-hidden bg-page">
        {children}
      </View>
    </SchemeContext>
  );
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

/** For what a class cannot colour: SVG, charts and native controls. */
export function usePalette(): Palette {
  return palettes[useScheme()];
}
