import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import {
  type ColorName,
  darkPalette,
  fontFamilies,
  lightPalette,
  type Palette,
  type Tone,
} from './tokens';

export * from './tokens';

export type AppTheme = MD3Theme & Palette;

/** A palette colour, or the foreground of a tone. */
export type ForegroundColor = ColorName | Tone;

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
});

function createTheme(baseTheme: MD3Theme, { colors, tones }: Palette): AppTheme {
  return {
    ...baseTheme,
    fonts,
    tones,
    colors: {
      ...baseTheme.colors,
      ...colors,
      onSurface: colors.text,
      onBackground: colors.text,
      onSurfaceVariant: colors.muted,
      surfaceVariant: tones.neutral.background,
      primaryContainer: tones.info.background,
      onPrimaryContainer: tones.info.foreground,
      outline: colors.border,
      outlineVariant: colors.border,
      error: tones.danger.foreground,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function getForegroundColor(theme: AppTheme, color: ForegroundColor): string {
  return color in theme.tones
    ? theme.tones[color as Tone].foreground
    : theme.colors[color as ColorName];
}
