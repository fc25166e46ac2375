import { useEffect } from 'react';
import { recoverPhotos } from '../../data/attachments/photo-recovery.ts';
import { useClient } from '../../data/client-context.tsx';
import type { Client } from '../../data/client.ts';
import { runAction, showToast } from '../../ui/toast.tsx';
import { attachFiles } from './attach-files.ts';

async function attachRecoveredPhotos(client: Client): Promise<void> {
  const recovery = await recoverPhotos(client.ports);
  if (!recovery) return;
  const { parent, photos } = recovery;
  await attachFiles(client, parent, photos);
  showToast(`The app restarted. Your photo is being attached to the ${parent.parentType}.`);
}

/** Attaches a photo that the camera took after the system had ended the app. */
export function usePhotoRecovery(): void {
  const client = useClient();
  useEffect(() => runAction(() => attachRecoveredPhotos(client)), [client]);
}
