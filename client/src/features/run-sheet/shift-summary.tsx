import { formatCount } from '@crm/domain/format/count';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Fill, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import type { CueShift } from './shift-cues.ts';

interface ShiftSummaryProps {
  shift: CueShift;
  onUndo: () => Promise<void>;
  onDismiss: () => void;
}

/** Unlike a toast it stays, so that a delay can still be undone minutes later. */
export function ShiftSummary({
  shift: { cues, minutes },
  onUndo,
  onDismiss,
}: ShiftSummaryProps): ReactNode {
  const distance = `${formatCount(Math.abs(minutes), 'minute')} ${minutes > 0 ? 'later' : 'earlier'}`;
  return (
    <Card>
      <Row gap={0} style={{ paddingLeft: 12 }}>
        <Fill>
          <Text role="alert">{`${formatCount(cues.length, 'cue')} moved ${distance}.`}</Text>
        </Fill>
        <Button label="Undo" variant="text" needsConnection onPress={onUndo} />
        <IconButton label="Dismiss" icon={X} onPress={onDismiss} />
      </Row>
    </Card>
  );
}
