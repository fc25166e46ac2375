import type { DragEvent, ReactNode } from 'react';
import type { FileDropTargetProps } from '../../data/ports/files.ts';
import { toLocalFile } from './file-pickers.ts';

function hasFiles(event: DragEvent): boolean {
  return event.dataTransfer.types.includes('Files');
}

export function FileDropTarget({
  onDrop,
  onHoverChange,
  isFilling,
  children,
}: FileDropTargetProps): ReactNode {
  return (
    <div
      style={{
        display: 'flex',
        flexDirection: 'column',
        minHeight: 0,
        flex: isFilling ? 1 : undefined,
      }}
      onDragOver={(event) => {
        if (!hasFiles(event)) return;
        event.preventDefault();
        onHoverChange(true);
      }}
      onDragLeave={({ currentTarget, relatedTarget }) => {
        if (!currentTarget.contains(relatedTarget as Node | null)) onHoverChange(false);
      }}
      onDrop={(event) => {
        if (!hasFiles(event)) return;
        event.preventDefault();
        onHoverChange(false);
        onDrop([...event.dataTransfer.files].map(toLocalFile));
      }}
    >
      {children}
    </div>
  );
}
