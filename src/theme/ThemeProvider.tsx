import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type JSX, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PALETTES, type ColorScheme, type ColorToken } from './tokens';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorToken, string>;
}

const ThemeContext = createContext<Theme>({ colorScheme: 'dark', colors: PALETTES.dark });

function formatChannels(hexColor: string): string {
  return [1, 3, 5].map((start) => parseInt(hexColor.slice(start, start + 2), 16)).join(' ');
}

function createCssVariables(colors: Theme['colors']): ReturnType<typeof vars> {
  const entries = Object.entries(colors).map(([name, hex]) => [
    `--color-${name}`,
    formatChannels(hex),
  ]);
  return vars(Object.fromEntries(entries));
}

export interface ThemeProviderProps {
  preference: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): JSX.Element {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo<Theme>(
    () => ({ colorScheme, colors: PALETTES[colorScheme] }),
    [colorScheme],
  );
  const cssVariables = useMemo(() => createCssVariables(theme.colors), [theme]);
  return (
    <ThemeContext value={theme}>
      <View style={cssVariables} className="flex-1 bg-background">
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
