export type DecimalSeparator = '.' | ',';

export interface ParsedDecimal {
  /** The value multiplied by 10 to the power of `decimalCount`. */
  scaledValue: number;
  /** True when the text has two valid readings and `preferredSeparator` selected one. */
  isAmbiguous: boolean;
}

// The zero digits of Arabic, Persian, Devanagari and Bengali keypads.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

// Groups of three, or the Indian groups of two followed by a final three.
const WHOLE_PART_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}([, ']\d{3})+|[1-9]\d?(,\d{2})+,\d{3})$/,
  ',': /^(\d*|[1-9]\d{0,2}([. ']\d{3})+)$/,
};

function toAsciiCharacter(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  if (zero !== undefined) return String(codePoint - zero);
  if (/[\s٬]/.test(character)) return ' ';
  return { '٫': '.', '’': "'", '−': '-' }[character] ?? character;
}

function parseWithSeparator(
  text: string,
  decimalCount: number,
  separator: DecimalSeparator,
): number | null {
  const [wholePart = '', fraction = '', ...extraParts] = text.split(separator);
  if (extraParts.length > 0 || !/\d/.test(text)) return null;
  if (!WHOLE_PART_PATTERNS[separator].test(wholePart) || !/^\d*$/.test(fraction)) return null;
  if (fraction.length > decimalCount) {
    // Extra zeros are harmless ("117.0" in JPY), but three digits are a thousands group.
    const hasOnlyExtraZeros = /^0+$/.test(fraction.slice(decimalCount));
    if (!hasOnlyExtraZeros || fraction.length === 3) return null;
  }
  const paddedFraction = fraction.slice(0, decimalCount).padEnd(decimalCount, '0');
  const scaledValue = Number(wholePart.replace(/\D/g, '') + paddedFraction);
  return Number.isSafeInteger(scaledValue) ? scaledValue : null;
}

/**
 * Parses a number typed with either decimal separator and optional digit grouping. Returns null
 * when `text` is not a number with at most `decimalCount` decimals.
 */
export function parseDecimal(
  text: string,
  decimalCount: number,
  preferredSeparator: DecimalSeparator,
): ParsedDecimal | null {
  const asciiText = text.replace(/[^ -~]/g, toAsciiCharacter).trim();
  const isNegative = asciiText.startsWith('-');
  const unsignedText = isNegative ? asciiText.slice(1) : asciiText;
  const otherSeparator = preferredSeparator === '.' ? ',' : '.';
  const preferred = parseWithSeparator(unsignedText, decimalCount, preferredSeparator);
  const alternative = parseWithSeparator(unsignedText, decimalCount, otherSeparator);
  const magnitude = preferred ?? alternative;
  if (magnitude === null) return null;
  return {
    scaledValue: isNegative ? 0 - magnitude : magnitude,
    isAmbiguous: alternative !== null && alternative !== magnitude,
  };
}

/** The inverse of `parseDecimal`: no grouping, and no fraction when it is zero. */
export function formatDecimal(
  scaledValue: number,
  decimalCount: number,
  separator: DecimalSeparator,
): string {
  const digits = String(Math.abs(scaledValue)).padStart(decimalCount + 1, '0');
  const wholePart = digits.slice(0, digits.length - decimalCount);
  const fraction = digits.slice(wholePart.length);
  const sign = scaledValue < 0 ? '-' : '';
  return /[1-9]/.test(fraction) ? sign + wholePart + separator + fraction : sign + wholePart;
}
