import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { FAB_CLEARANCE, useGutter, useIsWide } from '../layout.ts';
import { createStyles, RADIUS } from '../theme.ts';
import { type Table, TableHeader, TableRow } from './table.tsx';

export const FLASH_LIST_OPTIONS = {
  // With scroll anchoring on, FlashList jumps when rows are reordered.
  maintainVisibleContentPosition: { disabled: true },
  // FlashList's default on phones. Its web default is twice that, which is slow for a wide table.
  drawDistance: 250,
  // The default of 2 rows per layout pass needs seven passes to fill a phone's screen.
  overrideProps: { initialDrawBatchSize: 12 },
  onEndReachedThreshold: 1.5,
};

interface RecordListProps<Row> {
  /** Undefined while loading. */
  rows: readonly Row[] | undefined;
  loadMore?: () => void;
  /** Rows are recycled, so they must not keep state. */
  renderRow: (row: Row) => ReactNode;
  /** Replaces `renderRow` on a wide screen. */
  table?: Table<Row>;
  /** Shown below a row in both layouts, outside its pressable area. */
  renderRowFooter?: (row: Row) => ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  emptyState: ReactElement;
  /** The row that the arrow keys have selected. The list scrolls to keep it visible. */
  activeIndex?: number;
}

/** A virtualised list, drawn as one card. */
export function RecordList<Row extends { id: string }>({
  rows,
  loadMore,
  renderRow,
  table,
  renderRowFooter,
  header,
  emptyState,
  activeIndex,
}: RecordListProps<Row>): ReactNode {
  const styles = useStyles();
  const gutter = useGutter();
  const activeTable = useIsWide() ? table : undefined;
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    if (activeIndex === undefined) return;
    void listRef.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5 });
  }, [activeIndex]);
  if (!rows) return null;

  return (
    <FlashList
      {...FLASH_LIST_OPTIONS}
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && !activeTable && styles.firstRow,
            index === rows.length - 1 && styles.lastRow,
          ]}
        >
          {activeTable ? (
            <TableRow
              columns={activeTable.columns}
              row={item}
              onPress={activeTable.onRowPress}
              leadingControl={activeTable.renderLeadingControl?.(item)}
            />
          ) : (
            renderRow(item)
          )}
          {renderRowFooter?.(item)}
        </View>
      )}
      ListHeaderComponent={
        <>
          {header && <View style={styles.header}>{header}</View>}
          {activeTable && rows.length > 0 && (
            <View style={[styles.row, styles.firstRow]}>
              <TableHeader {...activeTable} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={emptyState}
      onEndReached={loadMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: gutter,
        paddingTop: 12,
        paddingBottom: FAB_CLEARANCE,
      }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { marginBottom: 12, gap: 12 },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
