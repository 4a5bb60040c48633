import { fontFamilies } from './tokens';

export const fontAssets = {
  [fontFamilies.regular]: require('@/assets/fonts/IBMPlexSansArabic-Regular.ttf'),
  [fontFamilies.medium]: require('@/assets/fonts/IBMPlexSansArabic-Medium.ttf'),
  [fontFamilies.semibold]: require('@/assets/fonts/IBMPlexSansArabic-SemiBold.ttf'),
  [fontFamilies.bold]: require('@/assets/fonts/IBMPlexSansArabic-Bold.ttf'),
};
