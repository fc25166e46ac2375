import { MILLISECONDS_PER_MINUTE } from '@crm/domain/rules/durations';
import type { Services } from '../../services.ts';
import { definePeriodicJob } from '../periodic-job.ts';
import { type BlobRow, updateBlob } from './blobs.ts';

const SWEEP_INTERVAL_MS = 10 * MILLISECONDS_PER_MINUTE;
const BATCH_SIZE = 200;

type SweepPorts = Pick<Services, 'database' | 'files' | 'clock'>;

/** A row outlives its file, so a crash at any point leaves the work for the next sweep. */
async function deleteBlob({ database, files }: SweepPorts, blob: BlobRow): Promise<void> {
  const { workspaceId, blobKey, status } = blob;
  // Fails when a request has completed or attached the upload since `blob` was read.
  const isMarked = await database.runTransaction((connection) =>
    updateBlob(connection, blob, status, { status: 'deleted' }),
  );
  if (!isMarked) return;
  await files.deleteFile(blob);
  await database.runTransaction(({ db }) =>
    db
      .deleteFrom('blobs')
      .where((eb) => eb.and({ workspaceId, blobKey }))
      .execute(),
  );
}

/** Deletes abandoned uploads and the files of deleted attachments. Processes may run it at once. */
export async function sweepBlobs(ports: SweepPorts): Promise<void> {
  const selectExpiredBlobs = ports.database.reader.db
    .selectFrom('blobs')
    .selectAll()
    .where('expiresAt', '<=', ports.clock.now().toISOString())
    .limit(BATCH_SIZE);
  let blobs: BlobRow[];
  do {
    blobs = await selectExpiredBlobs.execute();
    await Promise.all(blobs.map((blob) => deleteBlob(ports, blob)));
  } while (blobs.length === BATCH_SIZE);
  await ports.files.deletePartialFiles();
}

export const runSweepJob = definePeriodicJob(SWEEP_INTERVAL_MS, sweepBlobs);
