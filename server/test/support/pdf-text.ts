import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Returns the text of every page, in drawing order. */
export async function readPdfText(bytes) {
  const loadingTask = getDocument({ data: new Uint8Array(bytes) });
  const document = await loadingTask.promise;
  const texts = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const { items } = await (await document.getPage(pageNumber)).getTextContent();
    texts.push(...items.map((item) => item.str));
  }
  await loadingTask.destroy();
  return texts.join(' ');
}
