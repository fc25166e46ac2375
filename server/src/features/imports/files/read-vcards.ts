import { ApiError } from '@crm/domain/api/errors';
import { MAX_IMPORT_ROWS } from '@crm/domain/api/imports';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { decode as decodeQuotedPrintable } from 'libqp';
import VCard from 'vcf';
import { createRowLimitError, type TableRow } from './table.ts';

const MAX_PHONES_PER_CARD = 20;
const FIXED_HEADERS = ['Name', 'First name', 'Last name', 'Company', 'E-mail'];
/** Files joined into one may lack a line break between cards, and keep their byte-order marks. */
const CARD_BOUNDARY = /(?:^|(?<=END:VCARD))\uFEFF?(?=BEGIN:VCARD)/im;

interface CardProperty {
  value: string;
  types: string;
  /** Ties a property to its label, as in `item1.TEL` and `item1.X-ABLabel`. */
  group: string;
}

/** The parser needs CRLF line ends, and does not join quoted-printable soft line breaks. */
function normalizeLines(cardText: string): string {
  const parts: string[] = [];
  let hasSoftBreak = false;
  for (const line of cardText.split('\n')) {
    const isQuotedPrintable: boolean = hasSoftBreak || /^[^:]*QUOTED-PRINTABLE/i.test(line);
    if (!hasSoftBreak && line.trim() === '') continue;
    hasSoftBreak = isQuotedPrintable && line.trimEnd().endsWith('=');
    parts.push(hasSoftBreak ? line.trimEnd().slice(0, -1) : `${line}\r\n`);
  }
  // The parser's trimming takes quadratic time on a long run of whitespace.
  return parts.join('').replace(/\s{100,}/g, ' ');
}

function listProperties(card: VCard, name: string): CardProperty[] {
  return [card.data[name] ?? []].flat().map((property) => {
    if (property.isEmpty() || !property.valueOf()) return { value: '', types: '', group: '' };
    const [, { type = [], encoding = [], charset = 'utf-8', group = '' }] = property.toJSON();
    const types = [type, encoding].flat().join();
    const value = /quoted-printable/i.test(types)
      ? legacyHookDecode(decodeQuotedPrintable(property.valueOf()), String(charset))
      : property.valueOf();
    return { value, types, group: String(group) };
  });
}

function unescapeText(text: string): string {
  return text
    .replace(/\\(.)/g, (_, character: string) => (/n/i.test(character) ? ' ' : character))
    .trim();
}

function listComponents(card: VCard, name: string): string[] {
  const [property] = listProperties(card, name);
  return property?.value.split(/(?<!\\);/).map(unescapeText) ?? [];
}

function readCardCells(cardText: string): string[] {
  const card = new VCard().parse(normalizeLines(cardText));
  const [lastName = '', firstName = ''] = listComponents(card, 'n');
  const [company = ''] = listComponents(card, 'org');
  const emails = listProperties(card, 'email').map(({ value }) => unescapeText(value));
  const labelByGroup = new Map(
    listProperties(card, 'xAbLabel').map(({ group, value }) => [group, value]),
  );
  const phoneCells = listProperties(card, 'tel')
    .slice(0, MAX_PHONES_PER_CARD)
    .flatMap(({ value, types, group }) => [
      `${types} ${labelByGroup.get(group) ?? ''}`.trim(),
      unescapeText(value).replace(/^tel:/i, ''),
    ]);
  const name = listComponents(card, 'fn').join('; ');
  return [name, firstName, lastName, company, emails.join(' ').trim(), ...phoneCells];
}

function readCard(cardText: string, number: number): TableRow {
  try {
    return { number, cells: readCardCells(cardText) };
  } catch {
    throw new ApiError('invalid', `Card ${number} of this file is damaged. Export the file again.`);
  }
}

/** Returns one row per card, under a header row numbered 0. */
export function readVCards(text: string): TableRow[] {
  const cardTexts = text.trim().split(CARD_BOUNDARY);
  if (cardTexts.length > MAX_IMPORT_ROWS) throw createRowLimitError();
  const rows = cardTexts.map((cardText, index) => readCard(cardText, index + 1));

  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const headers = [...FIXED_HEADERS];
  for (let position = 1; headers.length < columnCount; position += 1) {
    headers.push(`Phone ${position} - Label`, `Phone ${position} - Value`);
  }
  return [{ number: 0, cells: headers }, ...rows];
}
