import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's Back calls `onBack` instead of leaving the screen. */
export function useAndroidBack(active: boolean, onBack: () => unknown): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
