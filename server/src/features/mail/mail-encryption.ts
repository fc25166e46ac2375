// Mail carries codes and secret links, which must not appear in SQL logs or in freed disk pages.
import { createCipheriv, createDecipheriv, type KeyObject, randomBytes } from 'node:crypto';
import { createSignature } from '../../crypto/signature.ts';
import type { Mail } from './render-mail.ts';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(signingKey: KeyObject): Buffer {
  return Buffer.from(createSignature(signingKey, 'mail-encryption'), 'base64url');
}

export function encryptMail(signingKey: KeyObject, mail: Mail): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(signingKey), iv);
  const parts = [iv, cipher.update(JSON.stringify(mail)), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

export function decryptMail(signingKey: KeyObject, encrypted: string): Mail {
  const bytes = Buffer.from(encrypted, 'base64');
  const decipher = createDecipheriv(ALGORITHM, deriveKey(signingKey), bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const parts = [decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()];
  return JSON.parse(Buffer.concat(parts).toString()) as Mail;
}
