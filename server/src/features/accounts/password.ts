import { argon2, randomBytes, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

interface Cost {
  /** In KiB. */
  memory: number;
  passes: number;
  parallelism: number;
}

// OWASP's recommended minimum for argon2id.
const CURRENT_COST: Cost = { memory: 19_456, passes: 2, parallelism: 1 };
const PHC_PATTERN = /^\$argon2id\$v=19\$m=(\d+),t=(\d+),p=(\d+)\$([^$]+)\$([^$]+)$/;

function deriveKey(password: string, salt: Buffer, cost: Cost): Promise<Buffer> {
  // Keyboards differ in whether they compose accents, so the password is normalised.
  const message = password.normalize('NFKC');
  return promisify(argon2)('argon2id', { ...cost, message, nonce: salt, tagLength: 32 });
}

function encodeBase64(bytes: Buffer): string {
  return bytes.toString('base64').replaceAll('=', '');
}

/** Returns a PHC string, which stores the salt and cost beside the hash. */
export async function hashPassword(password: string): Promise<string> {
  const { memory, passes, parallelism } = CURRENT_COST;
  const salt = randomBytes(16);
  const key = await deriveKey(password, salt, CURRENT_COST);
  return `$argon2id$v=19$m=${memory},t=${passes},p=${parallelism}$${encodeBase64(salt)}$${encodeBase64(key)}`;
}

/** Takes as long without `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  const [, memory, passes, parallelism, salt, expectedKey] =
    PHC_PATTERN.exec(passwordHash ?? '') ?? [];
  if (!salt || !expectedKey) {
    await hashPassword(password);
    return false;
  }
  const cost = { memory: Number(memory), passes: Number(passes), parallelism: Number(parallelism) };
  const actualKey = await deriveKey(password, Buffer.from(salt, 'base64'), cost);
  return timingSafeEqual(actualKey, Buffer.from(expectedKey, 'base64'));
}
