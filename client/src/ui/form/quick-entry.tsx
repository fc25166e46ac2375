import { MAX_NAME_LENGTH } from '@crm/domain/schema/field-types';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import type { TextInput as NativeTextInput } from 'react-native';
import { useClient, useIsOnline } from '../../data/client-context.tsx';
import { createRecordId } from '../../data/writes.ts';
import { IconButton } from '../button.tsx';
import { useGutter } from '../layout.ts';
import { Column, Fill, Row } from '../stack.tsx';
import { KEEP_FOCUS_ON_SUBMIT, TextInput } from '../text-input.tsx';
import { Text } from '../text.tsx';
import { useAppTheme } from '../theme.ts';
import { type Entry, useEntryQueue } from './use-entry-queue.ts';

interface QuickEntryProps {
  label: string;
  /** `name` capitalises each word and turns autocorrection off. */
  kind?: 'text' | 'name';
  /** Leaves out the padding, for use inside a toolbar. */
  isInline?: boolean;
  saveEntry: (entry: Entry) => Promise<unknown>;
}

/** An input that creates one record per Enter. A failed entry stays below it, ready to retry. */
export function QuickEntry({
  label,
  kind = 'text',
  isInline,
  saveEntry,
}: QuickEntryProps): ReactNode {
  const client = useClient();
  const isOnline = useIsOnline();
  const { colors } = useAppTheme();
  const gutter = useGutter();
  const inputRef = useRef<ComponentRef<typeof NativeTextInput>>(null);
  const [text, setText] = useState('');
  const { enqueueEntry, discardFailedEntry, failedEntries, lastSavedEntry } =
    useEntryQueue(saveEntry);
  const trimmedText = text.trim();

  function submitText(): void {
    if (trimmedText === '' || !isOnline) return;
    enqueueEntry({ id: createRecordId(client), text: trimmedText });
    setText('');
    inputRef.current?.focus();
  }

  return (
    <Column gap={4} style={!isInline && { paddingHorizontal: gutter, paddingTop: 12 }}>
      <TextInput
        {...KEEP_FOCUS_ON_SUBMIT}
        ref={inputRef}
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        autoCapitalize={kind === 'name' ? 'words' : 'sentences'}
        autoCorrect={kind !== 'name'}
        autoComplete="off"
        enterKeyHint="enter"
        maxLength={MAX_NAME_LENGTH}
        leading={<Plus size={18} color={colors.primary} />}
        trailing={
          trimmedText !== '' && (
            <IconButton
              label="Add"
              icon={CornerDownLeft}
              color={colors.primary}
              needsConnection
              onPress={submitText}
            />
          )
        }
      />
      {lastSavedEntry && (
        <Text variant="secondary" aria-live="polite" numberOfLines={1}>
          Added “{lastSavedEntry.text}”
        </Text>
      )}
      {failedEntries.map((entry) => (
        <Row key={entry.id} gap={0}>
          <Fill>
            <Text variant="secondary" tone="danger" role="alert" selectable>
              {entry.errorMessage}
            </Text>
          </Fill>
          <IconButton
            label={`Try again: ${entry.text}`}
            icon={RotateCw}
            needsConnection
            onPress={() => enqueueEntry(entry)}
          />
          <IconButton
            label={`Discard: ${entry.text}`}
            icon={X}
            onPress={() => discardFailedEntry(entry.id)}
          />
        </Row>
      ))}
    </Column>
  );
}
