// Runs outside Metro's bundle: as a module in browsers, and in Android's WebView.
import { getDocument, type PDFPageProxy, type RenderTask } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EmbeddedDataFactory } from './embedded-data.ts';

/** Keeps a page sharp when it is zoomed, within the memory that phones allow for a canvas. */
const CANVAS_AREA_PIXELS = 5_000_000;
const PAGE_STYLE =
  'display:block;width:calc(100% - 16px);max-width:960px;margin:8px auto;background:white;outline:1px solid #8884';

interface RenderOptions {
  bytes: Uint8Array;
  /** Receives one canvas for each page. */
  container: HTMLElement;
  /** The element that scrolls; null when the document does. */
  scrollRoot: HTMLElement | null;
  onError: () => void;
}

function drawPage(page: PDFPageProxy, canvas: HTMLCanvasElement): RenderTask {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.sqrt(CANVAS_AREA_PIXELS / (width * height)) });
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  return page.render({ canvas, viewport });
}

function createPageCanvas(page: PDFPageProxy, pageCount: number): HTMLCanvasElement {
  const { width, height } = page.getViewport({ scale: 1 });
  const canvas = document.createElement('canvas');
  canvas.style.cssText = `${PAGE_STYLE};aspect-ratio:${width}/${height}`;
  canvas.setAttribute('role', 'img');
  canvas.setAttribute('aria-label', `Page ${page.pageNumber} of ${pageCount}`);
  return canvas;
}

/** Keeps `canvas` drawn only while it is near the screen, so that long documents fit in memory. */
function observePage(
  page: PDFPageProxy,
  canvas: HTMLCanvasElement,
  { scrollRoot, onError }: RenderOptions,
): IntersectionObserver {
  let renderTask: RenderTask | undefined;
  const observer = new IntersectionObserver(
    (entries) => {
      renderTask?.cancel();
      if (entries.at(-1)?.isIntersecting) {
        renderTask = drawPage(page, canvas);
        renderTask.promise.catch((error: Error) => {
          if (error.name !== 'RenderingCancelledException') onError();
        });
      } else {
        Object.assign(canvas, { width: 1, height: 1 });
        page.cleanup();
      }
    },
    { root: scrollRoot, rootMargin: '50% 0px' },
  );
  observer.observe(canvas);
  return observer;
}

/** Returns a function that removes the pages and frees the document. */
export function renderPdf(options: RenderOptions): () => void {
  const { bytes, container, onError } = options;
  const loadingTask = getDocument({ data: bytes, BinaryDataFactory: EmbeddedDataFactory });
  const observers: IntersectionObserver[] = [];

  async function appendPages(): Promise<void> {
    const pdf = await loadingTask.promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const canvas = createPageCanvas(page, pdf.numPages);
      container.append(canvas);
      observers.push(observePage(page, canvas, options));
    }
  }

  appendPages().catch(() => {
    if (!loadingTask.destroyed) onError();
  });
  return () => {
    for (const observer of observers) observer.disconnect();
    container.replaceChildren();
    void loadingTask.destroy();
  };
}
