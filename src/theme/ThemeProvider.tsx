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
  return (
    <ThemeContext value={theme}>
      <ThemeScope className="flex-1 bg-background">{children}</ThemeScope>
    </ThemeContext>
  );
}

export interface ThemeScopeProps {
  className: string;
  children: ReactNode;
}

/** Defines the colour variables for one window. Each modal is a window of its own. */
export function ThemeScope({ className, children }: ThemeScopeProps): JSX.Element {
  const { colors } = useTheme();
  const cssVariables = useMemo(() => createCssVariables(colors), [colors]);
  return (
    <View style={cssVariables} className={className}>
      {children}
    </View>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
