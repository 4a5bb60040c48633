/** Design tokens. No other module of the app holds a colour literal. */

export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'accent' | 'neutral';

export interface ToneColors {
  foreground: string;
  background: string;
}

const lightColors = {
  background: '#F5F6F8',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  inputBorder: '#8A93A1',
  text: '#111827',
  muted: '#5F6775',
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  backdrop: '#00000073',
  pressed: '#1118271A',
};

export type ColorName = keyof typeof lightColors;

export interface Palette {
  colors: Record<ColorName, string>;
  tones: Record<Tone, ToneColors>;
}

export const lightPalette: Palette = {
  colors: lightColors,
  tones: {
    info: { foreground: '#1565C0', background: '#E3F2FD' },
    success: { foreground: '#256B29', background: '#E8F5E9' },
    warning: { foreground: '#9A4D00', background: '#FFF3E0' },
    danger: { foreground: '#C62828', background: '#FFEBEE' },
    accent: { foreground: '#6A1B9A', background: '#F3E5F5' },
    neutral: { foreground: '#4B5563', background: '#EEF0F3' },
  },
};

export const darkPalette: Palette = {
  colors: {
    background: '#0F141B',
    surface: '#1A212B',
    border: '#2C3542',
    inputBorder: '#6B7685',
    text: '#F3F4F6',
    muted: '#A3ACB9',
    primary: '#7DB9F5',
    onPrimary: '#0B2239',
    backdrop: '#000000A6',
    pressed: '#F3F4F61F',
  },
  tones: {
    info: { foreground: '#90CAF9', background: '#15304B' },
    success: { foreground: '#8FD694', background: '#173320' },
    warning: { foreground: '#FFC46B', background: '#3B2A10' },
    danger: { foreground: '#FF9C9C', background: '#421C1F' },
    accent: { foreground: '#D9A8EC', background: '#35203F' },
    neutral: { foreground: '#C4CBD5', background: '#28303C' },
  },
};

/** Fills of bars and charts in both colour schemes. Their contrast is too low for text. */
export const chartColors = { primary: '#2196F3', warning: '#FF9800', neutral: '#B8C0CC' };

export const shadows = { card: '0 1px 3px #11182714', raised: '0 4px 12px #1118273D' };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { input: 8, button: 10, card: 12, sheet: 20, pill: 999 };

export const sizes = { control: 48, touchTarget: 44 };

export const fontFamilies = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semibold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
};

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 19 },
  chip: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 22 },
};

export type TextVariant = keyof typeof typography;
