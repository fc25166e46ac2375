import assert from 'node:assert/strict';
import { createAttachment, downloadAttachment } from './attachments.ts';
import { buildPdfFileOfSize } from './sample-files.ts';

const FILE = buildPdfFileOfSize(100_000);

/** Creates leads, and uploads and deletes attachments, recording what the server acknowledged. */
export class Workload {
  leadIds = [];
  attachmentIds = [];
  deletedIds = [];
  #owner;

  constructor(owner) {
    this.#owner = owner;
  }

  async runStep() {
    const lead = await this.#owner.createRecord('leads', { title: 'Garden wedding' });
    this.leadIds.push(lead.id);
    const parent = { parentType: 'lead', parentId: lead.id };
    const temporary = await createAttachment(this.#owner, parent, FILE);
    this.attachmentIds.push((await createAttachment(this.#owner, parent, FILE)).id);
    await this.#owner.deleteRecord('attachments', temporary.id);
    this.deletedIds.push(temporary.id);
  }

  /** Rejects when a request fails. */
  async runUntilAborted(signal?) {
    while (!signal?.aborted) await this.runStep();
  }
}

export async function assertEveryAttachmentHasItsFile(owner) {
  const attachments = await owner.listRecords('attachments');
  assert.notEqual(attachments.length, 0);
  for (const { id } of attachments) {
    const { bytes } = await downloadAttachment(owner, id);
    assert.ok(bytes.equals(FILE.bytes), `The file of attachment ${id} is missing or damaged`);
  }
}
