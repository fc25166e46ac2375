import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useClient, useIsOnline } from '../data/client-context.tsx';
import type { FileDropTargetProps, LocalFile } from '../data/ports/files.ts';
import { Text } from './text.tsx';
import { createStyles, RADIUS } from './theme.ts';
import { runAction } from './toast.tsx';

interface FileDropZoneProps extends Pick<FileDropTargetProps, 'isFilling' | 'children'> {
  /** Shown while files are dragged over the zone. */
  label: string;
  /** Not called while offline. A rejection is shown as a toast. */
  onDrop: (files: LocalFile[]) => unknown;
}

/** Accepts files that are dragged from the desktop. On a phone it renders only its children. */
export function FileDropZone({ label, onDrop, isFilling, children }: FileDropZoneProps): ReactNode {
  const styles = useStyles();
  const { files } = useClient().ports;
  const isOnline = useIsOnline();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <files.DropTarget
      isFilling={isFilling}
      onHoverChange={setIsHovered}
      onDrop={(droppedFiles) => {
        if (isOnline) runAction(() => onDrop(droppedFiles));
      }}
    >
      <View style={isFilling && styles.filling}>
        {children}
        {isHovered && (
          <View style={styles.overlay}>
            <Text variant="strong" tone="primary">
              {isOnline ? label : 'You are offline, so files cannot be sent'}
            </Text>
          </View>
        )}
      </View>
    </files.DropTarget>
  );
}

const useStyles = createStyles(({ colors }) => ({
  filling: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
