import type { FileDescription } from '@crm/domain/rules/attachment-files';
import type { ComponentType, ReactNode } from 'react';

/** Keeps a receipt's small print legible at about 1 MB a photo. */
export const PHOTO_MAX_SIDE_PIXELS = 2560;
export const PHOTO_JPEG_QUALITY = 0.8;
export const UNKNOWN_MIME_TYPE = 'application/octet-stream';

/** Bytes on this device: a file on a phone, or a Blob and its object URL in a browser. */
export interface FileContent {
  uri: string;
  blob?: Blob;
}

export interface LocalFile extends FileDescription {
  content: FileContent;
}

export interface DocumentRequest {
  /** Android filters by these alone, so list each type that a provider may report. */
  mimeTypes: string[];
  /** With the dot. Browsers offer these files too. */
  extensions?: string[];
  allowsMultiple?: boolean;
}

export interface FileDropTargetProps {
  onDrop: (files: LocalFile[]) => void;
  onHoverChange: (isHovered: boolean) => void;
  /** Takes the remaining space of its column. */
  isFilling?: boolean;
  children: ReactNode;
}

/** Durable storage that is private to the app. Writing a file is atomic. */
export interface FileDirectory {
  writeFile(name: string, source: FileContent | ArrayBuffer): Promise<FileContent>;
  findFile(name: string): Promise<FileContent | null>;
  listNames(): Promise<string[]>;
  /** Succeeds when there is no such file. */
  deleteFile(name: string): Promise<void>;
}

/** The device's files. Each picker resolves to an empty list when it is cancelled. */
export interface Files {
  pickDocuments(request: DocumentRequest): Promise<LocalFile[]>;
  /** False on a desktop, where `pickDocuments` serves for photos too. */
  hasPhotoPickers: boolean;
  /** Photos are scaled down and re-encoded as JPEG, which also drops their GPS tags. */
  pickPhotos(): Promise<LocalFile[]>;
  takePhoto(): Promise<LocalFile[] | 'denied'>;
  /** Includes a photo whose `takePhoto` call never resolved, because the system ended the app. */
  findPhotosTakenSince(timestamp: number): Promise<LocalFile[]>;
  DropTarget: ComponentType<FileDropTargetProps>;
  openDirectory(name: string): FileDirectory;
  /** Opens the share sheet on a phone, and downloads in a browser. */
  shareFile(file: {
    fileName: string;
    mimeType: string;
    content: FileContent | ArrayBuffer;
  }): Promise<void>;
  /** Deletes the copies that picking and sharing made. */
  deleteTemporaryFiles(): Promise<void>;
}

/** The name of a re-encoded photo. */
export function toJpegName(originalName: string | null | undefined): string {
  return `${originalName?.replace(/\.\w+$/, '') || 'Photo'}.jpg`;
}
