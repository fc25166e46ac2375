import { randomInt } from 'node:crypto';

const CODE_LENGTH = 8;
// Excludes 0, 1, I and O, which are easily confused when typed.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** A code that a person can type, with 5 random bits per character. */
export function generateCode(length: number = CODE_LENGTH): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function normalizeCode(typedCode: string): string {
  return typedCode.toUpperCase().replaceAll(/[\s-]/g, '');
}
