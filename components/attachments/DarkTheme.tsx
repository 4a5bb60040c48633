import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { darkTheme } from '@/lib/theme';

/** Photos and the camera have a dark background in both colour schemes. */
export function DarkTheme({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider theme={darkTheme}>
      {children}
      <StatusBar style="light" />
    </ThemeProvider>
  );
}
