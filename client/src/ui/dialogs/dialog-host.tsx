import { usePathname } from 'expo-router';
import { createContext, type ReactNode, useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { create } from 'zustand';

interface OpenDialog {
  id: number;
  element: ReactNode;
  dismiss: () => void;
}

/** False within a dialog that a later one covers. */
export const IsTopDialogContext = createContext(true);

const useDialogStore = create<{ dialogs: OpenDialog[] }>(() => ({ dialogs: [] }));
let nextDialogId = 0;

/** Shows a dialog, and resolves to the value that it passes to `close`; null means dismissed. */
export function openDialog<Result>(
  renderDialog: (close: (result: Result | null) => void) => ReactNode,
): Promise<Result | null> {
  return new Promise((resolve) => {
    const id = nextDialogId++;
    function close(result: Result | null): void {
      useDialogStore.setState(({ dialogs }) => ({
        dialogs: dialogs.filter((dialog) => dialog.id !== id),
      }));
      resolve(result);
    }
    if (Keyboard.isVisible()) Keyboard.dismiss();
    const dialog = { id, element: renderDialog(close), dismiss: (): void => close(null) };
    useDialogStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

function dismissAllDialogs(): void {
  for (const dialog of useDialogStore.getState().dialogs) dialog.dismiss();
}

/** Unmounts on every navigation, because a dialog belongs to the screen that opened it. */
function DialogStack({ dialogs }: { dialogs: OpenDialog[] }): ReactNode {
  useEffect(() => dismissAllDialogs, []);
  return dialogs.map(({ id, element }, index) => (
    <IsTopDialogContext key={id} value={index === dialogs.length - 1}>
      {element}
    </IsTopDialogContext>
  ));
}

export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const { dialogs } = useDialogStore();
  const pathname = usePathname();
  return (
    <>
      <View
        style={{ flex: 1 }}
        importantForAccessibility={dialogs.length > 0 ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      <DialogStack key={pathname} dialogs={dialogs} />
    </>
  );
}
