import { type ReactNode, useImperativeHandle, useRef } from 'react';
import type { DateTimeInputProps } from '../../data/ports/ports.ts';
import { FONT_FAMILY, useAppTheme } from '../../ui/theme.ts';

export function BrowserDateTimeInput({
  ref,
  mode,
  label,
  value,
  onChange,
  onSubmit,
}: DateTimeInputProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  useImperativeHandle(ref, () => ({
    isIncomplete: (): boolean => inputRef.current?.validity.badInput === true,
  }));
  return (
    <input
      ref={inputRef}
      type={mode}
      aria-label={label}
      value={value ?? ''}
      max={mode === 'date' ? '2999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value || null)}
      onKeyDown={(event) => {
        if (event.key === 'Enter') onSubmit?.();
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
