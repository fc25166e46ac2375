import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { openSearch } from '../../ui/navigation.ts';
import { Fill } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, MIN_TARGET_SIZE, RADIUS, useAppTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { SEARCH_SHORTCUT_LABEL } from './search-shortcut';

export function SidebarSearchButton(): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Touchable onPress={openSearch} style={styles.button}>
      <Search size={20} color={colors.onSurfaceVariant} />
      <Fill>
        <Text tone="muted">Search</Text>
      </Fill>
      <Text variant="secondary" aria-hidden>
        {SEARCH_SHORTCUT_LABEL}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    marginBottom: 8,
    paddingHorizontal: 9,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADIUS.button,
  },
}));
