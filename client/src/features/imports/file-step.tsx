import { IMPORT_FIELD_LABELS, MAX_IMPORT_BYTES } from '@crm/domain/api/imports';
import { formatFileSize } from '@crm/domain/format/file-size';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import type { LocalFile } from '../../data/ports/files.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { Notice } from '../../ui/notice.tsx';
import { ScrollBody } from '../../ui/screen/screen.tsx';
import { TextInput } from '../../ui/text-input.tsx';
import { useAppTheme } from '../../ui/theme.ts';
import type { ImportSource, ImportTarget } from './import-requests.ts';
import { RecentImports } from './recent-imports.tsx';

/** Android's providers report CSV and vCard files under many types, so none is filtered out. */
const ANY_DOCUMENT = { mimeTypes: ['*/*'] };
const VCARD_MESSAGE =
  'A browser cannot open your address book. Export the people from your contacts app as a vCard file (.vcf), and choose it here.';

interface FileStepProps {
  target: ImportTarget;
  isVCardOnly: boolean;
  onChoose: (source: ImportSource) => void;
}

function describeFormats({ entityName }: ImportTarget): string {
  const formats =
    'phone' in IMPORT_FIELD_LABELS[entityName]
      ? 'Excel (.xlsx), CSV or vCard'
      : 'Excel (.xlsx) or CSV';
  return `${formats}. You check everything before it is saved.`;
}

function PasteField({ onChoose }: Pick<FileStepProps, 'onChoose'>): ReactNode {
  const [text, setText] = useState('');
  return (
    <>
      <FieldFrame label="Or paste rows" hint="Copy them from a spreadsheet, with the column names.">
        <TextInput
          aria-label="Or paste rows"
          multiline
          numberOfLines={6}
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        />
      </FieldFrame>
      <Button
        label="Preview pasted rows"
        needsConnection
        isDisabled={text.trim() === ''}
        onPress={() => onChoose({ name: 'Pasted rows', body: text, hasColumns: true })}
      />
    </>
  );
}

export function FileStep({ target, isVCardOnly, onChoose }: FileStepProps): ReactNode {
  const { files } = useClient().ports;
  const { colors } = useAppTheme();
  const [isHovered, setIsHovered] = useState(false);
  const [oversizedName, setOversizedName] = useState<string | null>(null);

  function chooseFile([file]: LocalFile[]): void {
    if (!file) return;
    const { fileName: name, sizeBytes } = file;
    const isOversized = sizeBytes > MAX_IMPORT_BYTES;
    setOversizedName(isOversized ? name : null);
    if (!isOversized) onChoose({ name, body: file, hasColumns: !/\.(vcf|vcard)$/i.test(name) });
  }

  return (
    <files.DropTarget isFilling onDrop={chooseFile} onHoverChange={setIsHovered}>
      <ScrollBody maxWidth={FORM_MAX_WIDTH}>
        <Card style={isHovered && { borderColor: colors.primary }}>
          <EmptyState
            icon={FileUp}
            title={isVCardOnly ? 'Bring in a vCard file' : 'Bring in your list'}
            message={isVCardOnly ? VCARD_MESSAGE : describeFormats(target)}
            actions={[
              {
                label: 'Choose a file',
                needsConnection: true,
                onPress: async () => chooseFile(await files.pickDocuments(ANY_DOCUMENT)),
              },
            ]}
          />
        </Card>
        {oversizedName !== null && (
          <Notice
            tone="danger"
            message={`${oversizedName} is larger than ${formatFileSize(MAX_IMPORT_BYTES)}. Split it into smaller files.`}
          />
        )}
        {!isVCardOnly && <PasteField onChoose={onChoose} />}
        <RecentImports target={target} />
      </ScrollBody>
    </files.DropTarget>
  );
}
