// A local page cannot start a worker. This import makes pdf.js parse on the page's own thread.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { END_MESSAGE, ERROR_MESSAGE, READY_MESSAGE } from './page-messages.ts';
import { renderPdf } from './render-pdf.ts';

declare const ReactNativeWebView: { postMessage(message: string): void };

const chunks: Uint8Array<ArrayBuffer>[] = [];

function reportError(): void {
  ReactNativeWebView.postMessage(ERROR_MESSAGE);
}

async function renderChunks(): Promise<void> {
  const bytes = new Uint8Array(await new Blob(chunks.splice(0)).arrayBuffer());
  renderPdf({ bytes, container: document.body, scrollRoot: null, onError: reportError });
}

// On Android, react-native-webview dispatches messages on `document`.
document.addEventListener('message', (event) => {
  const { data } = event as MessageEvent<string>;
  if (data === END_MESSAGE) renderChunks().catch(reportError);
  else chunks.push(Uint8Array.from(atob(data), (character) => character.charCodeAt(0)));
});
ReactNativeWebView.postMessage(READY_MESSAGE);
