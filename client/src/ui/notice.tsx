import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { type Action, Button } from './button.tsx';
import { Column, Fill, Row } from './stack.tsx';
import { Text } from './text.tsx';
import { RADIUS, useAppTheme } from './theme.ts';

interface NoticeProps {
  tone: 'info' | 'warning' | 'danger';
  message: string;
  action?: Action;
}

/** An inline message: a failed save, a warning, or something worth knowing. */
export function Notice({ tone, message, action }: NoticeProps): ReactNode {
  const { background, text } = useAppTheme().tones[tone];
  const Icon = tone === 'info' ? Info : CircleAlert;
  return (
    <Column
      gap={8}
      role={tone === 'info' ? undefined : 'alert'}
      style={{ backgroundColor: background, borderRadius: RADIUS.button, padding: 12 }}
    >
      <Row style={{ alignItems: 'flex-start' }}>
        <Icon size={20} color={text} />
        <Fill>
          <Text tone={tone}>{message}</Text>
        </Fill>
      </Row>
      {action && (
        <Row style={{ paddingLeft: 28 }}>
          <Button {...action} />
        </Row>
      )}
    </Column>
  );
}
