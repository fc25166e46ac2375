import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Action, Button } from './button.tsx';
import { Fill, Row } from './stack.tsx';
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
    <Row
      role={tone === 'info' ? undefined : 'alert'}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Row style={styles.message}>
        <Icon size={20} color={text} />
        <Fill>
          <Text tone={tone}>{message}</Text>
        </Fill>
      </Row>
      {action && <Button {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.button,
    padding: 12,
  },
  // The action wraps below the message when it would leave less than `flexBasis` for it.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200, alignItems: 'flex-start' },
});
