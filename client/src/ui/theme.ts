import { Platform, StyleSheet } from 'react-native';
// Paper's Babel plugin cannot map `MD3LightTheme` or `MD3DarkTheme`, and would bundle all of Paper.
import { configureFonts, DefaultTheme, type MD3Theme, useTheme } from 'react-native-paper';

/** Phones use the system font; browsers load Inter, because their system fonts vary widely. */
export const FONT_FAMILY = Platform.select({
  web: '"Inter Variable", system-ui, sans-serif',
  ios: 'System',
  default: 'sans-serif',
});

export const RADIUS = { card: 12, button: 10, badge: 6 };
export const MIN_TARGET_SIZE = 44;

export type Tone = 'neutral' | 'primary' | 'info' | 'accent' | 'warning' | 'success' | 'danger';

const LIGHT_COLORS = {
  background: '#F7F6F2',
  surface: '#FFFFFF',
  surfaceVariant: '#ECEBE5',
  surfaceDisabled: 'rgba(27, 35, 33, 0.12)',
  onSurface: '#1B2321',
  onSurfaceDisabled: 'rgba(27, 35, 33, 0.38)',
  onSurfaceVariant: '#5A6562',
  outline: '#878F8C',
  outlineVariant: '#E3E1DA',
  primary: '#0F6657',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEFEA',
  onPrimaryContainer: '#0F6657',
  error: '#B3261E',
  onError: '#FFFFFF',
  inverseSurface: '#3A423F',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#9FE3D2',
  backdrop: 'rgba(27, 35, 33, 0.45)',
  chartSecondary: '#D98E2B',
  hoverOverlay: 'rgba(27, 35, 33, 0.04)',
  pressOverlay: 'rgba(27, 35, 33, 0.09)',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#121715',
  surface: '#1B2220',
  surfaceVariant: '#2A322F',
  surfaceDisabled: 'rgba(233, 237, 235, 0.12)',
  onSurface: '#E9EDEB',
  onSurfaceDisabled: 'rgba(233, 237, 235, 0.38)',
  onSurfaceVariant: '#A3AFAB',
  outline: '#717C78',
  outlineVariant: '#2F3835',
  primary: '#6FD0B9',
  onPrimary: '#06302A',
  primaryContainer: '#17403A',
  onPrimaryContainer: '#9FE3D2',
  error: '#FF9B93',
  onError: '#4A0E0A',
  inverseSurface: '#39423F',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#9FE3D2',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  chartSecondary: '#E5A54E',
  hoverOverlay: 'rgba(255, 255, 255, 0.05)',
  pressOverlay: 'rgba(255, 255, 255, 0.11)',
};

type Tones = Record<Tone, { background: string; text: string }>;

const LIGHT_TONES: Tones = {
  neutral: { background: '#ECEBE5', text: '#4B5552' },
  primary: { background: '#DCEFEA', text: '#0F6657' },
  info: { background: '#E0EBFA', text: '#1F4F94' },
  accent: { background: '#EBE4FA', text: '#573A9E' },
  warning: { background: '#FCEED2', text: '#7A4B00' },
  success: { background: '#DFF3E3', text: '#1B6633' },
  danger: { background: '#FBE3E1', text: '#B3261E' },
};

const DARK_TONES: Tones = {
  neutral: { background: '#2A322F', text: '#C2CBC8' },
  primary: { background: '#17403A', text: '#6FD0B9' },
  info: { background: '#1C3250', text: '#A9C9F7' },
  accent: { background: '#33285A', text: '#CDBDF7' },
  warning: { background: '#453210', text: '#F5CE85' },
  success: { background: '#1A3D26', text: '#93DBA8' },
  danger: { background: '#4D201D', text: '#FF9B93' },
};

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & typeof LIGHT_COLORS;
  tones: Tones;
}

function createTheme(colors: typeof LIGHT_COLORS, tones: Tones): AppTheme {
  return {
    ...DefaultTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY, letterSpacing: 0 } }),
    colors: { ...DefaultTheme.colors, ...colors },
    tones,
  };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, LIGHT_TONES);
export const DARK_THEME: AppTheme = { ...createTheme(DARK_COLORS, DARK_TONES), dark: true };

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

type StyleDefinitions = Parameters<typeof StyleSheet.create>[0];

/** Returns a hook for styles that depend on the theme. Each theme's styles are built once. */
export function createStyles<const Styles extends StyleDefinitions>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles(): Styles {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
