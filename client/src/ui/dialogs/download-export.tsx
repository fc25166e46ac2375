import { formatFileSize } from '@crm/domain/format/file-size';
import type { ReactNode } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import type { Client } from '../../data/client.ts';
import { downloadAndShare, type DownloadRequest } from '../../data/file-transfers.ts';
import { Button } from '../button.tsx';
import { Spinner } from '../spinner.tsx';
import { Fill, Row } from '../stack.tsx';
import { Text } from '../text.tsx';
import { showError } from '../toast.tsx';
import { openDialog } from './dialog-host.tsx';
import { Dialog } from './dialog.tsx';

interface ProgressDialogProps {
  fileName: string;
  /** An export is streamed, so its total size is not known in advance. */
  byteCountStore: StoreApi<number>;
  onCancel: () => void;
}

function ProgressDialog({ fileName, byteCountStore, onCancel }: ProgressDialogProps): ReactNode {
  const byteCount = useStore(byteCountStore);
  return (
    <Dialog
      title="Exporting"
      onDismiss={onCancel}
      footer={<Button label="Cancel" onPress={onCancel} />}
    >
      <Row gap={12}>
        <Spinner aria-label="Exporting" />
        <Fill>
          <Text numberOfLines={2}>{fileName}</Text>
          <Text variant="secondary" isTabular>
            {byteCount === 0 ? 'Preparing…' : `${formatFileSize(byteCount)} so far`}
          </Text>
        </Fill>
      </Row>
    </Dialog>
  );
}

/** Shows the download's progress until the file is shared. Dismissing the dialog cancels it. */
export async function downloadExport(
  client: Client,
  fileName: string,
  buildRequest: () => DownloadRequest | Promise<DownloadRequest>,
): Promise<void> {
  const byteCountStore = createStore(() => 0);
  const controller = new AbortController();
  const { signal } = controller;

  async function downloadFile(): Promise<void> {
    try {
      const request = await buildRequest();
      await downloadAndShare(client, {
        ...request,
        fileName,
        signal,
        onBytesReceived: (byteCount) => byteCountStore.setState(byteCount),
      });
    } catch (error) {
      if (!signal.aborted) showError(error);
    }
  }

  await openDialog((close) => {
    void downloadFile().then(() => close(null));
    return (
      <ProgressDialog
        fileName={fileName}
        byteCountStore={byteCountStore}
        onCancel={() => close(null)}
      />
    );
  });
  controller.abort();
}
