import type { ReactNode } from 'react';
import type { DateTimeInputProps } from '../../data/ports.ts';
import { FONT_FAMILY, useAppTheme } from '../../ui/theme.ts';

export function BrowserDateTimeInput({
  mode,
  label,
  value,
  onChange,
  onSubmit,
}: DateTimeInputProps): ReactNode {
  const { colors, dark } = useAppTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ''}
      max={mode === 'date' ? '2999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value || null)}
      onKeyDown={(event) => {
        // A half-typed value reads as empty, so the browser is asked to point it out instead.
        if (event.key === 'Enter' && event.currentTarget.reportValidity()) onSubmit?.();
      }}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: 44,
        padding: '0 12px',
        border: 0,
        borderRadius: 9,
        background: 'transparent',
        color: value ? colors.onSurface : colors.onSurfaceVariant,
        colorScheme: dark ? 'dark' : 'light',
        fontFamily: FONT_FAMILY,
        fontSize: 16,
      }}
    />
  );
}
