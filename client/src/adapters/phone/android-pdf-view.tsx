import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { WebView } from 'react-native-webview';
import type { PdfViewProps } from '../../data/ports/file-viewers.ts';
import { END_MESSAGE, READY_MESSAGE } from '../pdf/page-messages.ts';
import { LocalWebView } from './local-web-view.tsx';

/** A multiple of 4, so that each chunk is valid Base64 by itself. */
const CHUNK_LENGTH = 512 * 1024;

async function postFile(webView: WebView<object> | null, uri: string): Promise<void> {
  const base64 = await new File(uri).base64();
  for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
    webView?.postMessage(base64.slice(offset, offset + CHUNK_LENGTH));
  }
  webView?.postMessage(END_MESSAGE);
}

/** Android's WebView cannot draw PDFs, so it runs the pdf.js page of build-pdf-viewer.mts. */
export function AndroidPdfView({ content, label, onError }: PdfViewProps): ReactNode {
  const webViewRef = useRef<WebView<object>>(null);
  const [pageUri, setPageUri] = useState<string | null>(null);

  useEffect(() => {
    // In a release build this copies the page out of the app package, without the network.
    Asset.fromModule(require('../../../generated/pdf-page.html') as number)
      .downloadAsync()
      .then((asset) => setPageUri(asset.localUri), onError);
  }, [onError]);

  if (pageUri === null) return null;
  return (
    <LocalWebView
      ref={webViewRef}
      uri={pageUri}
      label={label}
      onError={onError}
      onMessage={({ nativeEvent }) => {
        if (nativeEvent.data === READY_MESSAGE)
          postFile(webViewRef.current, content.uri).catch(onError);
        else onError();
      }}
    />
  );
}
