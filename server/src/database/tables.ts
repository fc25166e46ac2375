import type { SharedLink } from '@crm/domain/api/links';
import type { EntityName, EntityTables } from '@crm/domain/schema/registry';

/** The tables that exist only on the server. Their rows are never synced or exported. */
interface InternalTables {
  migrations: { name: string };
  'server-secrets': { name: string; value: string };
  accounts: {
    authUid: string;
    workspaceId: string;
    memberId: string;
    /** Lower case. */
    email: string;
    passwordHash: string;
  };
  sessions: {
    id: string;
    authUid: string;
    workspaceId: string;
    memberId: string;
    /** The generation of the newest refresh token that has been used. */
    generation: number;
    /** As the device sent it at sign-in. */
    userAgent: string | null;
    createdAt: string;
    refreshedAt: string;
  };
  'password-resets': {
    authUid: string;
    /** Of the client address that requested the code. */
    addressHash: string;
    workspaceId: string;
    codeHash: string;
    /** Of the longer code in the mail's link. */
    linkCodeHash: string;
    failureCount: number;
    expiresAt: string;
  };
  /** The client addresses from which an account has signed in. */
  'known-addresses': {
    authUid: string;
    addressHash: string;
    workspaceId: string;
    expiresAt: string;
  };
  throttles: { keyHash: string; useCount: number; expiresAt: string };
  'queued-mails': {
    id: string;
    workspaceId: string;
    queueName: 'recovery' | 'workspace';
    /** The mail's index among those that were queued together. */
    batchIndex: number;
    encryptedMessage: string;
    attemptCount: number;
    nextAttemptAt: string;
    expiresAt: string;
  };
  /** Deleted workspaces whose files are still to be deleted. */
  'deleted-workspaces': { id: string };
  'server-state': { name: string; value: string };
  invites: { workspaceId: string; inviteCode: string; expiresAt: string };
  blobs: {
    workspaceId: string;
    blobKey: string;
    mimeType: string;
    sizeBytes: number;
    /** Only ever advances, in this order. */
    status: 'pending' | 'uploaded' | 'attached' | 'deleted';
    /** When the sweep may delete the file and this row; null while attached. */
    expiresAt: string | null;
  };
  links: Omit<SharedLink, 'url'> & { workspaceId: string; token: string };
  'change-counters': { workspaceId: string; changeNumber: number; restoredAt: string | null };
  commits: {
    workspaceId: string;
    /** The number of the commit's last change. */
    changeNumber: number;
    nonce: string;
    /** Comma-separated. */
    entityNames: string;
  };
  imports: {
    workspaceId: string;
    id: string;
    createdBy: string;
    createdAt: string;
    entityName: EntityName;
    eventId: string | null;
    fileName: string;
    /** Comma-separated, in the order of creation. */
    createdEntityNames: string;
    firstChangeNumber: number;
    lastChangeNumber: number;
    recordCount: number;
    /** Null until the import is undone. */
    deletedCount: number | null;
  };
  tombstones: { workspaceId: string; entity: string; id: string; changeNumber: number };
}

export type ServerTables = EntityTables & InternalTables;
