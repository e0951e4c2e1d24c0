// Whether the device has a connection.
import { addNetworkStateListener } from 'expo-network';

/** Calls `onChange(isOnline)`. Returns a function that stops it. */
export function watchNetwork(onChange) {
  const subscription = addNetworkStateListener(({ isConnected }) => onChange(isConnected));
  return () => subscription.remove();
}
