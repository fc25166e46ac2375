import { type ReactNode, use, useEffect } from 'react';
import { BackHandler, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { IsTopDialogContext } from './dialog-host.tsx';

export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Not a native modal: iOS cannot present a picker or share sheet while one is being dismissed. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  const isTopDialog = use(IsTopDialogContext);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return (): void => subscription.remove();
  }, [onDismiss]);

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-label={label}
      aria-modal={isTopDialog}
      aria-hidden={!isTopDialog}
      onAccessibilityEscape={onDismiss}
      behavior="padding"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
