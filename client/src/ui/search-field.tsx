import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from './button.tsx';
import { KEEP_FOCUS_ON_SUBMIT, TextInput, type TextInputProps } from './text-input.tsx';
import { useAppTheme } from './theme.ts';

interface SearchFieldProps extends Pick<TextInputProps, 'ref' | 'autoFocus' | 'onKeyPress'> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  keepsFocusOnSubmit?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  onSubmit,
  keepsFocusOnSubmit,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <TextInput
      {...inputProps}
      {...(keepsFocusOnSubmit && KEEP_FOCUS_ON_SUBMIT)}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={200}
      leading={<Search size={18} color={colors.onSurfaceVariant} />}
      trailing={
        value !== '' && (
          <IconButton
            label="Clear search"
            icon={X}
            color={colors.onSurfaceVariant}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
