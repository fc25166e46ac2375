import { fileURLToPath } from 'node:url';
import { Font, StyleSheet } from '@react-pdf/renderer';

/** Each character is drawn in the first family that has it. */
const PACKAGE_BY_FAMILY = {
  NotoSans: '@expo-google-fonts/noto-sans',
  NotoSansDevanagari: '@expo-google-fonts/noto-sans-devanagari',
  // Noto Sans Arabic draws a letter's dots as separate marks, which the renderer misplaces.
  IBMPlexSansArabic: '@expo-google-fonts/ibm-plex-sans-arabic',
  NotoSansSC: '@expo-google-fonts/noto-sans-sc',
};
const VARIANTS = [
  { name: '400Regular', fontWeight: 400 },
  { name: '600SemiBold', fontWeight: 600 },
];
const MAX_UNBROKEN_WORD_LENGTH = 24;

const graphemeSegmenter = new Intl.Segmenter();

/** Ordinary words never break. Long ones, such as URLs and Chinese sentences, break anywhere. */
function splitWord(word: string): (string | { string: string; hyphen: null })[] {
  if (word.length <= MAX_UNBROKEN_WORD_LENGTH && !/\p{Script=Han}/u.test(word)) return [word];
  // An inserted hyphen would corrupt a URL or an account number.
  return [...graphemeSegmenter.segment(word)].map(({ segment }) => ({
    string: segment,
    hyphen: null,
  }));
}

Font.registerHyphenationCallback(splitWord);
for (const [family, packageName] of Object.entries(PACKAGE_BY_FAMILY)) {
  const fonts = VARIANTS.map(({ name, fontWeight }) => ({
    fontWeight,
    src: fileURLToPath(import.meta.resolve(`${packageName}/${name}/${family}_${name}.ttf`)),
  }));
  Font.register({ family, fonts });
}

const MUTED_COLOR = '#5A6562';

export const styles = StyleSheet.create({
  page: {
    padding: 44,
    paddingBottom: 60,
    fontFamily: Object.keys(PACKAGE_BY_FAMILY),
    fontSize: 10,
    color: '#1B2321',
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: 20 },
  logo: { height: 40, maxWidth: 140, objectFit: 'contain' },
  brandName: { flex: 1, fontSize: 13, fontWeight: 600, color: '#0F6657' },
  footer: {
    position: 'absolute',
    left: 44,
    right: 44,
    bottom: 28,
    flexDirection: 'row',
    gap: 16,
    fontSize: 8,
    color: MUTED_COLOR,
  },
  footerTitle: { flex: 1, maxLines: 1, textOverflow: 'ellipsis' },
  block: { marginBottom: 16 },
  columns: { flexDirection: 'row', gap: 24, marginBottom: 16 },
  fill: { flex: 1 },
  title: { fontSize: 20, fontWeight: 600 },
  heading: { fontSize: 12, fontWeight: 600 },
  link: { color: '#0F6657' },
  strong: { fontWeight: 600 },
  muted: { fontSize: 9, color: MUTED_COLOR },
  row: { flexDirection: 'row', gap: 10, paddingVertical: 4, borderBottom: '0.5pt solid #CFCDC5' },
  numeric: { textAlign: 'right' },
  totals: { width: '50%', marginLeft: 'auto', marginTop: -8, marginBottom: 16 },
  totalRow: { flexDirection: 'row', gap: 10, paddingVertical: 2 },
});
