import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type AppTheme, FONT_FAMILY, type Tone, useAppTheme } from './theme.ts';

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

function getColor({ colors, tones }: AppTheme, tone: Props['tone']): string {
  if (tone === undefined) return colors.onSurface;
  return tone === 'muted' ? colors.onSurfaceVariant : tones[tone].text;
}

export function Text({ variant = 'body', tone, isTabular, style, ...props }: Props): ReactNode {
  const color = getColor(useAppTheme(), tone ?? (variant === 'secondary' ? 'muted' : undefined));
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : undefined}
      {...props}
      style={[styles.base, variantStyles[variant], isTabular && styles.tabular, { color }, style]}
    />
  );
}
