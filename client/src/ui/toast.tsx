import { UserFacingError } from '@crm/domain/api/errors';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useIsWide } from './layout.ts';
import { Text } from './text.tsx';
import { createStyles, MIN_TARGET_SIZE, RADIUS } from './theme.ts';
import { Touchable } from './touchable.tsx';

/** Clears the tab bar and the floating button. */
const PHONE_BOTTOM_OFFSET = 144;

export const ACTION_TOAST_DURATION_MS = 6000;

interface ToastAction {
  label: string;
  onPress: () => unknown;
}

/** Returns a sentence for the user. Unexpected errors are logged, since their text is technical. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  console.error(error);
  return 'Something went wrong. Please try again.';
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'info',
    text1: message,
    props: { action },
    visibilityTime: action ? ACTION_TOAST_DURATION_MS : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showError(error: unknown): void {
  const message = describeError(error);
  Toast.show({ type: 'error', text1: message, props: {}, visibilityTime: 7000 });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Runs an event handler, and shows a rejection as a toast. */
export function runAction(action: () => unknown): void {
  Promise.resolve(action()).catch(showError);
}

function ToastMessage({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const styles = useStyles();
  if (!isVisible) return null;
  const isError = type === 'error';
  return (
    <View role="alert" style={[styles.toast, isError && styles.errorToast]}>
      <Text style={[styles.message, isError && styles.errorMessage]}>{text1}</Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            runAction(action.onPress);
          }}
        >
          <Text variant="strong" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: (params) => <ToastMessage {...params} />,
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
};

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const bottomOffset = bottom + (useIsWide() ? 24 : PHONE_BOTTOM_OFFSET);
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} />;
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 520,
    marginHorizontal: 16,
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverseSurface,
  },
  errorToast: { backgroundColor: colors.error },
  message: {
    flexShrink: 1,
    paddingHorizontal: 16,
    paddingVertical: 12,
    color: colors.inverseOnSurface,
  },
  errorMessage: { color: colors.onError },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 16 },
  actionLabel: { color: colors.inversePrimary },
}));
