// Everything that the app does unasked: keeps the time, checks Pro, and syncs.
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from './useStores';

const TICK_MS = 20_000;

export function useBackgroundWork(isOpen) {
  const { ledger, pro, sync } = useStores();

  useEffect(() => {
    if (!isOpen) return undefined;
    function catchUp() {
      ledger.tick();
      pro.refresh();
      sync.run();
    }
    const stopSync = sync.start();
    const ticker = setInterval(ledger.tick, TICK_MS);
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && catchUp()),
      addNetworkStateListener(({ isConnected }) => isConnected && catchUp()),
    ];
    catchUp();
    return () => {
      stopSync();
      clearInterval(ticker);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }, [isOpen, ledger, pro, sync]);
}
