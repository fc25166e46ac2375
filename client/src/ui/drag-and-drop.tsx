// On a phone, a long press or a menu moves things, so these render only their children.
import type { ReactNode } from 'react';

export interface DraggableProps {
  id: string;
  isDisabled?: boolean;
  children: ReactNode;
}

export interface DropZoneProps {
  /** Receives the `id` of the dropped `Draggable`. */
  onDrop: (id: string) => void;
  children: ReactNode;
}

export function Draggable({ children }: DraggableProps): ReactNode {
  return children;
}

export function DropZone({ children }: DropZoneProps): ReactNode {
  return children;
}
