import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { IconButton } from '../button.tsx';
import { TextInput, type TextInputProps } from '../text-input.tsx';
import { FieldFrame, type FieldProps, useField } from './field-frame.tsx';

const INPUT_PROPS_BY_KIND = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  notes: {
    autoCapitalize: 'sentences',
    multiline: true,
    onSubmitEditing: undefined,
    submitBehavior: 'newline',
  },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<V> extends FieldProps<V>, TextInputProps {
  /** Selects the keyboard and the capitalisation. */
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
}

export function TextField<V>({
  form,
  name,
  label,
  hint,
  kind = 'text',
  ...inputProps
}: TextFieldProps<V>): ReactNode {
  const { value, setValue, error, registerInput } = useField<string>(form, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        ref={registerInput}
        aria-label={label}
        value={value ?? ''}
        onChangeText={(text) => setValue(text || null)}
        onSubmitEditing={form.submit}
        submitBehavior="submit"
        autoComplete="off"
        hasError={error !== undefined}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function PasswordField<V>({
  isNew,
  ...props
}: FieldProps<V> & { isNew?: boolean }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          label={isVisible ? 'Hide characters' : 'Show characters'}
          icon={isVisible ? EyeOff : Eye}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
