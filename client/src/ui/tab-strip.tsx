import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useGutter } from './layout.ts';
import type { Option } from './options.ts';
import { Text } from './text.tsx';
import { createStyles, MIN_TARGET_SIZE } from './theme.ts';
import { Touchable } from './touchable.tsx';

const TAB_PADDING = 10;
const MAX_TAB_WIDTH = 320;
/** How much of the preceding tab stays visible when the strip scrolls to the selected one. */
const SCROLL_MARGIN = 72;

interface TabStripProps<Value> {
  tabs: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TabStrip<Value extends string>({
  tabs,
  value,
  onChange,
}: TabStripProps<Value>): ReactNode {
  const styles = useStyles();
  const gutter = useGutter();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsetByValue, setOffsetByValue] = useState<Record<string, number>>({});
  const selectedOffset = offsetByValue[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: gutter - TAB_PADDING }}
      >
        {tabs.map((tab) => (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={tab.value === value}
            onPress={() => onChange(tab.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetByValue((offsets) => ({ ...offsets, [tab.value]: layout.x }))
            }
            style={styles.tab}
          >
            <Text
              variant="strong"
              tone={tab.value === value ? 'primary' : 'muted'}
              numberOfLines={1}
            >
              {tab.label}
            </Text>
            {tab.value === value && <View style={styles.indicator} />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  tab: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: MAX_TAB_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: TAB_PADDING,
  },
  indicator: {
    position: 'absolute',
    left: TAB_PADDING,
    right: TAB_PADDING,
    bottom: 0,
    height: 2,
    backgroundColor: colors.primary,
  },
}));
