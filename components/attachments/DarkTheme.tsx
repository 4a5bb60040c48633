import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { darkTheme } from '@/lib/theme';

/** Photos and the camera stand on a dark ground in either appearance. */
export function DarkTheme({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider theme={darkTheme}>
      {children}
      <StatusBar style="light" />
    </ThemeProvider>
  );
}
