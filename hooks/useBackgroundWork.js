// Everything that the app does unasked: keeps the time, checks Pro and the records, and syncs.
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { watchMotion } from '@/services/motion';
import { watchNetwork } from '@/services/network';

import { useStores } from './useStores';

const CLOCK_BEAT_MS = 20_000;
const SYNC_BEAT_MS = 120_000;
const VERIFY_AFTER_MS = 1500;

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
    const stops = [sync.start(), watchNetwork(catchUp)];
    const timers = [
      setInterval(ledger.advanceClock, CLOCK_BEAT_MS),
      setInterval(() => AppState.currentState !== 'background' && sync.run(), SYNC_BEAT_MS),
    ];
    const verifying = setTimeout(ledger.verify, VERIFY_AFTER_MS);
    const appState = AppState.addEventListener(
      'change',
      (state) => state === 'active' && catchUp(),
    );
    catchUp();
    return () => {
      stops.forEach((stop) => stop());
      timers.forEach((timer) => clearInterval(timer));
      clearTimeout(verifying);
      appState.remove();
    };
  }, [isOpen, ledger, pro, sync]);
}
