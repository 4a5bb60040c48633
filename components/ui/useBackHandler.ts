import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button from the navigator while the component is mounted. */
export function useBackHandler(onBack?: () => void): void {
  // The newest subscription wins, so subscribing again would take the button from a sheet on top.
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
