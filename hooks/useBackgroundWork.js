// Everything that the app does unasked: keeps the time, checks Pro, and syncs.
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { watchMotion } from '@/services/motion';
import { watchNetwork } from '@/services/network';

import { useStores } from './useStores';

const CLOCK_BEAT_MS = 20_000;

export function useBackgroundWork(isOpen) {
  const { ledger, pro, sync } = useStores();
  useEffect(watchMotion, []);

  useEffect(() => {
    if (!isOpen) return undefined;
    function catchUp() {
      ledger.advanceClock();
      pro.refresh();
      sync.run();
    }
    const stops = [sync.start(), watchNetwork((isOnline) => isOnline && catchUp())];
    const beat = setInterval(ledger.advanceClock, CLOCK_BEAT_MS);
    const appState = AppState.addEventListener(
      'change',
      (state) => state === 'active' && catchUp(),
    );
    catchUp();
    return () => {
      stops.forEach((stop) => stop());
      clearInterval(beat);
      appState.remove();
    };
  }, [isOpen, ledger, pro, sync]);
}
