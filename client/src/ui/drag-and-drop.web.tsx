import { type CSSProperties, type ReactNode, useState } from 'react';
import type { DraggableProps, DropZoneProps } from './drag-and-drop.tsx';
import { RADIUS, useAppTheme } from './theme.ts';

const MEDIA_TYPE = 'application/x-record-id';
const ZONE_STYLE: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  borderRadius: RADIUS.card,
};

export function Draggable({ id, isDisabled, children }: DraggableProps): ReactNode {
  return (
    <div
      draggable={!isDisabled}
      onDragStart={(event) => event.dataTransfer.setData(MEDIA_TYPE, id)}
    >
      {children}
    </div>
  );
}

export function DropZone({ onDrop, children }: DropZoneProps): ReactNode {
  const { colors } = useAppTheme();
  const [isTargeted, setIsTargeted] = useState(false);
  return (
    <div
      style={{ ...ZONE_STYLE, backgroundColor: isTargeted ? colors.primaryContainer : undefined }}
      onDragOver={(event) => {
        if (!event.dataTransfer.types.includes(MEDIA_TYPE)) return;
        event.preventDefault();
        setIsTargeted(true);
      }}
      onDragLeave={() => setIsTargeted(false)}
      onDrop={(event) => {
        if (!event.dataTransfer.types.includes(MEDIA_TYPE)) return;
        event.preventDefault();
        setIsTargeted(false);
        onDrop(event.dataTransfer.getData(MEDIA_TYPE));
      }}
    >
      {children}
    </div>
  );
}
