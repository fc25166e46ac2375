import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../button.tsx';
import { useIsWide } from '../layout.ts';
import { Fill, Row } from '../stack.tsx';
import { Text } from '../text.tsx';
import { createStyles } from '../theme.ts';
import { Overlay } from './overlay';

interface DialogProps {
  title: string;
  onDismiss: () => void;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** The buttons. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on a phone, and a centred dialog on a wide screen. */
export function Dialog({ title, onDismiss, header, footer, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <View
        style={[
          styles.container,
          isWide && styles.centeredContainer,
          { paddingTop: insets.top + 24 },
        ]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        <View
          style={[
            styles.panel,
            isWide && styles.centeredPanel,
            { paddingBottom: insets.bottom + 8 },
          ]}
        >
          <Row style={styles.titleRow}>
            <Fill>
              <Text variant="heading" role="heading" aria-level={2} numberOfLines={3}>
                {title}
              </Text>
            </Fill>
            <IconButton label="Close" icon={X} onPress={onDismiss} />
          </Row>
          {header && <View style={styles.content}>{header}</View>}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scrollArea}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <Row style={styles.footer}>{footer}</Row>}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  centeredContainer: { justifyContent: 'center', paddingBottom: 24 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.surface,
  },
  centeredPanel: {
    maxWidth: 480,
    maxHeight: 680,
    borderBottomLeftRadius: 16,
    borderBottomRightRadius: 16,
  },
  titleRow: { paddingLeft: 16, paddingRight: 4, paddingTop: 8 },
  scrollArea: { flexGrow: 0 },
  content: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 8, gap: 16 },
  footer: {
    justifyContent: 'flex-end',
    flexWrap: 'wrap',
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
}));
