import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { FileViewers, PdfViewProps } from '../../data/ports/file-viewers.ts';
import { AndroidPdfView } from './android-pdf-view.tsx';
import { LocalWebView } from './local-web-view.tsx';
import { ZoomView } from './zoom-view.tsx';

function IosPdfView({ content, ...props }: PdfViewProps): ReactNode {
  return <LocalWebView {...props} uri={content.uri} />;
}

export const phoneFileViewers: FileViewers = {
  PdfView: Platform.OS === 'android' ? AndroidPdfView : IosPdfView,
  ZoomView,
};
