import { addNetworkStateListener } from 'expo-network';

export function subscribeToNetworkChanges(listener: () => void): () => void {
  let previousState: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected }) => {
    // Android also reports changes of signal strength, which must not restart a request.
    const state = `${type} ${isConnected}`;
    if (state !== previousState) listener();
    previousState = state;
  });
  return () => subscription.remove();
}
