import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useViewer } from '../../data/viewer.ts';
import { SIDEBAR_WIDTH } from '../../ui/layout.ts';
import { useOpenDestination } from '../../ui/navigation.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, MIN_TARGET_SIZE, RADIUS, useAppTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { SidebarSearchButton } from '../search/sidebar-search-button.tsx';
import { PRIMARY_DESTINATIONS, useActivePath, useSecondaryDestinations } from './destinations.ts';

export function Sidebar(): ReactNode {
  const openDestination = useOpenDestination();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const { workspace } = useViewer();
  const activePath = useActivePath();
  const destinations = [...PRIMARY_DESTINATIONS, ...useSecondaryDestinations()];

  return (
    <View role="navigation" style={[styles.sidebar, { paddingTop: top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="heading" numberOfLines={2} style={styles.workspaceName}>
          {workspace.name}
        </Text>
        <SidebarSearchButton />
        <View role="tablist">
          {destinations.map(({ label, path, icon: Icon }) => {
            const isActive = path === activePath;
            return (
              <View key={path} style={isActive && styles.activeItem}>
                <Touchable
                  role="tab"
                  aria-selected={isActive}
                  onPress={() => openDestination(path)}
                  style={styles.item}
                >
                  <Icon size={20} color={isActive ? colors.primary : colors.onSurface} />
                  <Text
                    variant={isActive ? 'strong' : 'body'}
                    tone={isActive ? 'primary' : undefined}
                  >
                    {label}
                  </Text>
                </Touchable>
              </View>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sidebar: {
    width: SIDEBAR_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  content: { padding: 10 },
  workspaceName: { paddingHorizontal: 10, paddingTop: 20, paddingBottom: 16, fontSize: 18 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    borderRadius: RADIUS.button,
  },
  activeItem: { borderRadius: RADIUS.button, backgroundColor: colors.primaryContainer },
}));
