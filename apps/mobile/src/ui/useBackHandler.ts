import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the default action of Android's Back button while the component is mounted. */
export function useBackHandler(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
