// esbuild's `binary` loader inlines these files.
declare module 'pdfjs-dist/wasm/*' {
  const bytes: Uint8Array;
  export default bytes;
}

declare module 'pdfjs-dist/standard_fonts/*' {
  const bytes: Uint8Array;
  export default bytes;
}
