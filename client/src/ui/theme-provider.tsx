import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactNode, use, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useClient } from '../data/client-context.tsx';
import { DARK_THEME, LIGHT_THEME } from './theme.ts';

const PREFERENCE_KEY = 'appearance';

export type Appearance = 'system' | 'light' | 'dark';

interface AppearanceSetting {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

const AppearanceContext = createContext<AppearanceSetting | null>(null);

export function useAppearance(): AppearanceSetting {
  const setting = use(AppearanceContext);
  if (!setting) throw new Error('useAppearance requires a ThemeProvider ancestor');
  return setting;
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { preferences } = useClient().ports;
  const systemScheme = useColorScheme();
  const [storedValue, setStoredValue] = useState(() => preferences.getItem(PREFERENCE_KEY));
  const appearance = storedValue === 'light' || storedValue === 'dark' ? storedValue : 'system';
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;

  function setAppearance(nextAppearance: Appearance): void {
    preferences.setItem(PREFERENCE_KEY, nextAppearance);
    setStoredValue(nextAppearance);
  }

  return (
    <AppearanceContext value={{ appearance, setAppearance }}>
      <PaperProvider theme={theme}>
        <NavigationThemeProvider
          value={{
            ...navigationTheme,
            colors: { ...navigationTheme.colors, background: theme.colors.background },
          }}
        >
          <StatusBar style={isDark ? 'light' : 'dark'} />
          {children}
        </NavigationThemeProvider>
      </PaperProvider>
    </AppearanceContext>
  );
}
