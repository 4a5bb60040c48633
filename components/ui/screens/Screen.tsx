import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/lib/theme';

import { OfflineBanner } from '../states/OfflineBanner';

interface ScreenProps {
  children: ReactNode;
  /** True when a tab bar or a footer covers the bottom inset. */
  hasBottomBar?: boolean;
}

/** The root of every screen: background, safe area and offline banner. */
export function Screen({ children, hasBottomBar }: ScreenProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: hasBottomBar ? 0 : insets.bottom,
        },
      ]}
    >
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
