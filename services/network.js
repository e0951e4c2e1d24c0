// Whether the device has a connection.
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { ServiceFailure } from './failure';

export const isOnline = () =>
  getNetworkStateAsync().then(({ isConnected }) => isConnected, ServiceFailure.as('failed'));

/** Calls `onChange` when that may have changed. Returns a function that stops it. */
export function watchNetwork(onChange) {
  const subscription = addNetworkStateListener(() => onChange());
  return () => subscription.remove();
}
