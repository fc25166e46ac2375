import type { ComponentType, ReactNode } from 'react';
import type { FileContent } from './files.ts';

export interface PdfViewProps {
  content: FileContent;
  label: string;
  /** The document is damaged, or needs a password. */
  onError: () => void;
}

/** Each fills the space that it is given. They show local files only, never a server's URL. */
export interface FileViewers {
  PdfView: ComponentType<PdfViewProps>;
  ZoomView: ComponentType<{ children: ReactNode }>;
}
