import { useEffectEvent, useLayoutEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's Back button does this instead of leaving the screen. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const back = useEffectEvent(onBack);
  useLayoutEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
