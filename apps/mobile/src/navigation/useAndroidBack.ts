import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** `onBack` returns false to let Android leave the app. */
export function useAndroidBack(onBack: () => boolean): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
