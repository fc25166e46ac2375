/** People often search by a phone number's last four digits. */
const PHONE_SUFFIX_LENGTH = 4;

// Letters that Unicode normalisation does not decompose.
const REPLACEMENT_BY_LETTER: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
};

/** Removes case, accents and apostrophes, so that `soren` matches "Søren". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .replace(/[øłßđðþæœıς]/g, (letter) => REPLACEMENT_BY_LETTER[letter] ?? letter);
}

/** Splits a query into folded terms, all of which must match. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Returns the digits to find in a stored phone number, or null when `query` cannot be one. */
export function parsePhoneTerm(query: string): string | null {
  const digits = query.replace('(0)', '').replace(/\D/g, '');
  if (digits.length < PHONE_SUFFIX_LENGTH || /\p{L}/u.test(query)) return null;
  const isSuffix = query.trim().length === PHONE_SUFFIX_LENGTH;
  // Stored numbers are E.164, which has no trunk or international prefix.
  return isSuffix ? digits : digits.replace(/^0{1,2}/, '');
}
