import { GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';

GlobalWorkerOptions.workerSrc = '/generated/pdf-worker.js';

export { renderPdf } from './render-pdf.ts';
