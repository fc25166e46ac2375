import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { createStyles, FONT_FAMILY, type Tone } from './theme.ts';

/** Like the platforms' own titles, a screen's title grows less than its body text. */
const MAX_TITLE_FONT_SCALE = 1.4;

const styles = StyleSheet.create({
  // A right-to-left name would otherwise align to the right of a left-to-right row.
  base: { fontFamily: FONT_FAMILY, textAlign: 'left' },
  tabular: { fontVariant: ['tabular-nums'] },
});

const variantStyles = StyleSheet.create({
  title: { fontSize: 24, lineHeight: 30, fontWeight: '600', letterSpacing: -0.3 },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

interface Props extends TextProps {
  variant?: keyof typeof variantStyles;
  /** `secondary` text is muted unless it has a tone. */
  tone?: Tone | 'muted';
  /** Gives digits equal widths, for amounts and times. */
  isTabular?: boolean;
}

// In a browser, registered styles become cached classes; an inline colour is resolved per render.
const useColorStyles = createStyles(({ colors, tones }) => ({
  default: { color: colors.onSurface },
  muted: { color: colors.onSurfaceVariant },
  neutral: { color: tones.neutral.text },
  primary: { color: tones.primary.text },
  info: { color: tones.info.text },
  accent: { color: tones.accent.text },
  warning: { color: tones.warning.text },
  success: { color: tones.success.text },
  danger: { color: tones.danger.text },
}));

export function Text({ variant = 'body', tone, isTabular, style, ...props }: Props): ReactNode {
  const colorStyle = useColorStyles()[tone ?? (variant === 'secondary' ? 'muted' : 'default')];
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : undefined}
      {...props}
      style={[styles.base, variantStyles[variant], isTabular && styles.tabular, colorStyle, style]}
    />
  );
}
