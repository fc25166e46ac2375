import type { ImportResult } from '@crm/domain/api/imports';
import { formatPercent } from '@crm/domain/format/count';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from '../../ui/bar.tsx';
import { Button } from '../../ui/button.tsx';
import { Divider } from '../../ui/card.tsx';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { useGutter, useIsWide } from '../../ui/layout.ts';
import { Notice } from '../../ui/notice.tsx';
import { ScrollBody } from '../../ui/screen/screen.tsx';
import { Spinner } from '../../ui/spinner.tsx';
import { Column, Fill, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { describeError } from '../../ui/toast.tsx';
import { formatRecordCount, type ImportSource, type ImportTarget } from './import-requests.ts';
import { ImportRows } from './import-rows.tsx';
import { ImportSettings } from './import-settings.tsx';
import { useImport } from './use-import.ts';

const ACTIVITY_LABELS = { reading: 'Reading the rows…', saving: 'Saving…' };

interface PreviewStepProps {
  target: ImportTarget;
  source: ImportSource;
  onCancel: () => void;
  onImported: (result: ImportResult) => void;
}

function Progress({ label, uploadProgress }: { label: string; uploadProgress: number }): ReactNode {
  const isUploading = uploadProgress > 0 && uploadProgress < 1;
  return (
    <Column gap={8} aria-live="polite">
      <Row>
        <Spinner aria-label={label} />
        <Text tone="muted">
          {isUploading ? `Sending… ${formatPercent(uploadProgress)}` : label}
        </Text>
      </Row>
      {isUploading && <Bar fraction={uploadProgress} />}
    </Column>
  );
}

export function PreviewStep({ target, source, onCancel, onImported }: PreviewStepProps): ReactNode {
  const isWide = useIsWide();
  const paddingHorizontal = useGutter();
  const { preview, activity, error, ...state } = useImport(target, source, onImported);
  const { entityName } = target;
  const rowCount = preview?.rows.length ?? 0;
  const hasOpenQuestion = preview?.questions.some(({ answer }) => answer === null);

  const settings = preview && (
    <ImportSettings
      entityName={entityName}
      source={source}
      preview={preview}
      parameters={state.parameters}
      onChange={state.setParameters}
    />
  );

  return (
    <>
      <View style={styles.body}>
        {isWide && (
          <View style={styles.sidePanel}>
            <ScrollBody>{settings}</ScrollBody>
          </View>
        )}
        <Fill>
          {preview && (
            <ImportRows
              entityName={entityName}
              result={preview}
              recordsLabel="To add"
              header={!isWide && settings}
            />
          )}
        </Fill>
      </View>
      <Divider />
      <View style={[styles.footer, { paddingHorizontal }]}>
        {activity && (
          <Progress label={ACTIVITY_LABELS[activity]} uploadProgress={state.uploadProgress} />
        )}
        {error && !activity && <Notice tone="danger" message={describeError(error)} />}
        <Row>
          <Button label="Cancel" isDisabled={activity === 'saving'} onPress={onCancel} />
          <Fill>
            {error && !preview ? (
              <Button label="Try again" needsConnection onPress={state.reloadPreview} />
            ) : (
              <Button
                label={
                  rowCount > 0 ? `Import ${formatRecordCount(rowCount, entityName)}` : 'Import'
                }
                variant="primary"
                needsConnection
                isDisabled={rowCount === 0 || hasOpenQuestion || activity !== null}
                onPress={state.saveImport}
              />
            )}
          </Fill>
        </Row>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  sidePanel: { width: 360, marginRight: -24 },
  footer: { maxWidth: FORM_MAX_WIDTH, gap: 8, paddingVertical: 12 },
});
