import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { fontAssets } from '@/lib/theme/fonts';
import { useAppSelector } from '@/store/hooks';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts, the preferences and the session have loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isRestored = useAppSelector((state) => state.session.isRestored);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return isReady ? children : null;
}
