import dingbatsFont from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbolFont from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import jbig2Decoder from 'pdfjs-dist/wasm/jbig2.wasm';
import jpeg2000Decoder from 'pdfjs-dist/wasm/openjpeg.wasm';

/** The decoders that scanned documents need, and the standard fonts that systems lack. */
const BYTES_BY_FILE_NAME: Record<string, Uint8Array> = {
  'FoxitDingbats.pfb': dingbatsFont,
  'FoxitSymbol.pfb': symbolFont,
  'jbig2.wasm': jbig2Decoder,
  'openjpeg.wasm': jpeg2000Decoder,
};

/** pdf.js's `BinaryDataFactory`, without the network. */
export class EmbeddedDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const bytes = BYTES_BY_FILE_NAME[filename];
    if (!bytes) throw new Error(`The pdf.js data file "${filename}" is not embedded`);
    return bytes;
  }
}
