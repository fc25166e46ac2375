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

/** Splits a query into folded terms, all of which must match. A phone number is one term. */
export function parseSearchTerms(query: string): string[] {
  const isPhoneNumber = /^[+(\s]*\d[\d\s().-]{3,}$/.test(query);
  if (!isPhoneNumber) return foldText(query).split(/\s+/).filter(Boolean);
  const digits = query.replace(/\D/g, '');
  // Stored numbers are E.164, which has no trunk or international prefix.
  return [digits.length > 4 ? digits.replace(/^0{1,2}/, '') : digits];
}
