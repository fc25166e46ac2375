import { type ComponentProps, type ReactNode, useState } from 'react';
import { TextInput as NativeTextInput, View } from 'react-native';
import { createStyles, FONT_FAMILY, MIN_TARGET_SIZE, RADIUS, useAppTheme } from './theme.ts';

/** Phones read `submitBehavior`; react-native-web reads only `blurOnSubmit`. */
export const KEEP_FOCUS_ON_SUBMIT = { submitBehavior: 'submit', blurOnSubmit: false } as const;

interface InputBoxProps {
  hasError?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The border around any kind of input. */
export function InputBox({ hasError, isFocused, children }: InputBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
      {children}
    </View>
  );
}

export interface TextInputProps extends ComponentProps<typeof NativeTextInput> {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextInput({
  hasError,
  leading,
  trailing,
  onBlur,
  ...props
}: TextInputProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox hasError={hasError} isFocused={isFocused}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <NativeTextInput
        {...props}
        // iOS moves a multiline field clear of the keyboard only if the field itself cannot scroll.
        scrollEnabled={!props.multiline}
        placeholderTextColor={colors.onSurfaceVariant}
        keyboardAppearance={dark ? 'dark' : 'light'}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multilineInput]}
      />
      {trailing}
    </InputBox>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  focusedBox: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalidBox: { borderColor: colors.error, outlineColor: colors.error },
  leading: { paddingLeft: 12, marginRight: -4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    // Safari zooms the page when a focused input's text is smaller than 16.
    fontSize: 16,
    fontFamily: FONT_FAMILY,
    color: colors.onSurface,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 96, paddingVertical: 10, textAlignVertical: 'top' },
}));
