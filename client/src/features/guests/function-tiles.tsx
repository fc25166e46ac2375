import { formatNumber } from '@crm/domain/format/count';
import type { CountedFunction } from '@crm/domain/queries/head-counts';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Bar } from '../../ui/bar.tsx';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

interface FunctionTilesProps {
  functions: CountedFunction[];
  selectedId: string | null;
  /** Pressing the selected tile again passes null. */
  onSelect: (functionId: string | null) => void;
}

export function FunctionTiles({ functions, selectedId, onSelect }: FunctionTilesProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView horizontal contentContainerStyle={styles.row}>
      {functions.map(({ id, title, guestCount, counts }) => (
        <Card key={id} style={[styles.tile, id === selectedId && styles.selectedTile]}>
          <Touchable
            role="checkbox"
            aria-checked={id === selectedId}
            onPress={() => onSelect(id === selectedId ? null : id)}
            style={styles.content}
          >
            <Text variant="secondary" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="secondary" isTabular>
              <Text variant="figure">{formatNumber(counts.yes)}</Text>
              {` of ${formatNumber(counts.all)} coming`}
            </Text>
            <Bar fraction={counts.all === 0 ? 0 : counts.yes / counts.all} />
            {guestCount > 0 && (
              <Text variant="secondary">{`${formatNumber(guestCount)} planned`}</Text>
            )}
          </Touchable>
        </Card>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexGrow: 1, gap: 8 },
  tile: { flexGrow: 1, minWidth: 148, maxWidth: 320 },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  content: { flexGrow: 1, gap: 2, paddingHorizontal: 12, paddingVertical: 8 },
}));
