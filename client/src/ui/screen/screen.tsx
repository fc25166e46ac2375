import { useIsFocused } from 'expo-router';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useIsActionDisabled } from '../button.tsx';
import { useScreenFocus } from '../keyboard/screen-focus';
import { FAB_CLEARANCE, useGutter, useIsWide } from '../layout.ts';
import { createStyles, useAppTheme } from '../theme.ts';
import { runAction } from '../toast.tsx';
import { Touchable } from '../touchable.tsx';
import { type IconAction, ScreenHeader, type ScreenHeaderProps } from './screen-header.tsx';

export interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
}

/** Not Paper's `FAB`, which requests the native animation driver in browsers too. */
function FloatingButton({ action }: { action: IconAction }): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isDisabled = useIsActionDisabled(action);
  const { icon: Icon, label, onPress } = action;
  return (
    <View style={[styles.floatingButton, isDisabled && styles.disabledFloatingButton]}>
      <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={() => runAction(onPress)}
        style={styles.floatingButtonTarget}
      >
        <Icon size={24} color={isDisabled ? colors.onSurfaceDisabled : colors.onPrimary} />
      </Touchable>
    </View>
  );
}

export function Screen({ children, ...headerProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const screenRef = useRef<ComponentRef<typeof View>>(null);
  useScreenFocus(screenRef, isFocused);
  const { title, primaryAction } = headerProps;
  return (
    <View ref={screenRef} style={styles.screen}>
      {Platform.OS === 'web' && isFocused && <title>{title}</title>}
      <ScreenHeader {...headerProps} />
      {children}
      {!isWide && primaryAction && <FloatingButton action={primaryAction} />}
    </View>
  );
}

/** A screen that is under More on a phone, and in the sidebar on a wide screen. */
export function SecondaryScreen(props: ScreenProps): ReactNode {
  return <Screen {...props} backPath={useIsWide() ? undefined : '/more'} />;
}

/** Fixed content between a screen's header and its list, such as search and filters. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={{ paddingHorizontal: useGutter(), paddingVertical: 4, gap: 8 }}>{children}</View>
  );
}

/** The scrolling content of a screen that is not one long list. */
export function ScrollBody({
  maxWidth,
  gap = 12,
  children,
}: {
  maxWidth?: number;
  gap?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        maxWidth,
        gap,
        paddingHorizontal: useGutter(),
        paddingTop: 8,
        paddingBottom: FAB_CLEARANCE,
      }}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  floatingButton: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    borderRadius: 16,
    backgroundColor: colors.primary,
  },
  disabledFloatingButton: { backgroundColor: colors.surfaceVariant },
  floatingButtonTarget: { padding: 16, borderRadius: 16 },
}));
