import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from '../text.tsx';
import { MIN_TARGET_SIZE } from '../theme.ts';
import { RowFrame } from './list-row.tsx';

export interface TableColumn<Row> {
  title: string;
  /** The column's share of the width; 1 by default. */
  flex?: number;
  isNumeric?: boolean;
  /** A string is shown as one line of text. */
  renderCell: (row: Row) => ReactNode;
}

export interface Table<Row> {
  columns: readonly TableColumn<Row>[];
  onRowPress?: (row: Row) => unknown;
  /** A control of `MIN_TARGET_SIZE` before the first column, such as a check circle. */
  renderLeadingControl?: (row: Row) => ReactNode;
  /** Shown above the leading controls. */
  headerControl?: ReactNode;
}

function getCellStyle<Row>({ flex = 1, isNumeric }: TableColumn<Row>): ViewStyle {
  return {
    flex,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: isNumeric ? 'flex-end' : 'flex-start',
  };
}

export function TableHeader<Row>({
  columns,
  renderLeadingControl,
  headerControl,
}: Table<Row>): ReactNode {
  return (
    <RowFrame
      leadingControl={
        renderLeadingControl && <View style={{ width: MIN_TARGET_SIZE }}>{headerControl}</View>
      }
    >
      {columns.map((column, index) => (
        <View key={index} style={getCellStyle(column)}>
          <Text variant="label" tone="muted" numberOfLines={1}>
            {column.title}
          </Text>
        </View>
      ))}
    </RowFrame>
  );
}

interface TableRowProps<Row> {
  columns: readonly TableColumn<Row>[];
  row: Row;
  onPress?: (row: Row) => unknown;
  leadingControl?: ReactNode;
}

export function TableRow<Row>({
  columns,
  row,
  onPress,
  leadingControl,
}: TableRowProps<Row>): ReactNode {
  return (
    <RowFrame leadingControl={leadingControl} onPress={onPress && ((): unknown => onPress(row))}>
      {columns.map((column, index) => {
        const content = column.renderCell(row);
        return (
          <View key={index} style={getCellStyle(column)}>
            {typeof content === 'string' ? (
              <Text
                variant={index === 0 ? 'strong' : 'body'}
                isTabular={column.isNumeric}
                numberOfLines={1}
              >
                {content}
              </Text>
            ) : (
              content
            )}
          </View>
        );
      })}
    </RowFrame>
  );
}
