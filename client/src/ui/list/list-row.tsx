import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../layout.ts';
import { Fill, Row } from '../stack.tsx';
import { Text } from '../text.tsx';
import { useAppTheme } from '../theme.ts';
import { runAction } from '../toast.tsx';
import { Touchable } from '../touchable.tsx';

interface RowFrameProps {
  onPress?: () => unknown;
  /** Controls sit beside the pressable area, because buttons must not be nested. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
}

interface ListRowProps extends RowFrameProps {
  title: string;
  subtitle?: ReactNode;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function RowFrame({
  onPress,
  leadingControl,
  trailingControl,
  children,
}: RowFrameProps & { children: ReactNode }): ReactNode {
  const contentStyle = [styles.content, Boolean(leadingControl) && styles.contentAfterControl];
  return (
    <View style={styles.row}>
      {leadingControl}
      {onPress ? (
        <Touchable onPress={() => runAction(onPress)} style={contentStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={contentStyle}>{children}</View>
      )}
      {trailingControl}
    </View>
  );
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  hasChevron,
  ...frameProps
}: ListRowProps): ReactNode {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? 4 : 2;
  return (
    <RowFrame {...frameProps}>
      {Icon && <Icon size={20} color={colors.onSurfaceVariant} />}
      {leading}
      <Fill>
        <Text variant="strong" numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && trailing && <Row style={styles.stackedTrailing}>{trailing}</Row>}
      </Fill>
      {!isLargeText && trailing}
      {hasChevron && <ChevronRight size={18} color={colors.onSurfaceVariant} />}
    </RowFrame>
  );
}

/** One labelled value of a record. With `onPress`, the value reads as a link. */
export function DetailRow({
  label,
  value,
  ...frameProps
}: RowFrameProps & { label: string; value: ReactNode }): ReactNode {
  return (
    <RowFrame {...frameProps}>
      <Fill>
        <Text variant="secondary">{label}</Text>
        {frameProps.onPress ? (
          <Text tone="primary" numberOfLines={3}>
            {value}
          </Text>
        ) : (
          <Text selectable>{value}</Text>
        )}
      </Fill>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  stackedTrailing: { marginTop: 4 },
  contentAfterControl: { paddingLeft: 4 },
});
