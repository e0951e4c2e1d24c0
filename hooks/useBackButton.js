// Takes over Android's Back while `isActive`. The newest taker wins.
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

export function useBackButton(onBack, isActive = true) {
  const goBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => goBack());
    return () => subscription.remove();
  }, [isActive]);
}
