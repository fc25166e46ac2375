import { type ReactNode, useSyncExternalStore } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenDestination } from '../../ui/navigation.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, useAppTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { MORE_DESTINATION, PRIMARY_DESTINATIONS, useActivePath } from './destinations.ts';

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function TabBar(): ReactNode {
  const openDestination = useOpenDestination();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const activePath = useActivePath();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  if (isKeyboardVisible) return null;

  const activeTab =
    PRIMARY_DESTINATIONS.find(({ path }) => path === activePath) ?? MORE_DESTINATION;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {[...PRIMARY_DESTINATIONS, MORE_DESTINATION].map(({ label, path, icon: Icon }) => {
          const isActive = path === activeTab.path;
          return (
            <Touchable
              key={path}
              role="tab"
              aria-selected={isActive}
              onPress={() => openDestination(path)}
              style={styles.tab}
            >
              <Icon
                size={22}
                strokeWidth={isActive ? 2.25 : 1.75}
                color={isActive ? colors.primary : colors.onSurfaceVariant}
              />
              <Text
                variant="label"
                tone={isActive ? 'primary' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={[styles.label, !isActive && styles.inactiveLabel]}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: 48,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 11 },
  inactiveLabel: { fontWeight: '500' },
}));
