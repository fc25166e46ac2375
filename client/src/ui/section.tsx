import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { type Action, Button } from './button.tsx';
import { useIsWide } from './layout.ts';
import { Fill, Row } from './stack.tsx';
import { Text } from './text.tsx';
import { MIN_TARGET_SIZE } from './theme.ts';

interface SectionProps {
  title: string;
  action?: Action;
  /** Shown at the end of the heading row. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, accessory, children }: SectionProps): ReactNode {
  return (
    <View>
      <Row gap={0} style={{ minHeight: MIN_TARGET_SIZE, marginRight: action ? -12 : 0 }}>
        <Fill>
          <Text variant="heading" role="heading" aria-level={2} numberOfLines={3}>
            {title}
          </Text>
        </Fill>
        {action && (
          <Button
            {...action}
            icon={undefined}
            variant="text"
            accessibilityLabel={`${action.label}: ${title}`}
          />
        )}
        {accessory}
      </Row>
      {children}
    </View>
  );
}

/** Lays its children out side by side on a wide screen, and one below another on a phone. */
export function SectionColumns({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <View style={isWide ? { flexDirection: 'row', gap: 24 } : { gap: 12 }}>
      {Children.map(
        children,
        (child) => child && <View style={isWide && { flex: 1, minWidth: 0 }}>{child}</View>,
      )}
    </View>
  );
}
