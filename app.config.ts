import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#1565C0';
const CAMERA_PURPOSE = 'Liwan uses the camera to attach photos to your records.';
const PHOTOS_PURPOSE = 'Liwan attaches the photos and videos that you choose to your records.';

const variant = process.env.APP_VARIANT ?? 'development';
const isProduction = variant === 'production';
const applicationId = isProduction ? 'com.liwan.app' : `com.liwan.app.${variant}`;

if (variant !== 'development' && !process.env.API_URL) {
  throw new Error(`API_URL is required when APP_VARIANT is "${variant}".`);
}

const config: ExpoConfig = {
  name: isProduction ? 'Liwan' : `Liwan (${variant})`,
  slug: 'liwan',
  scheme: 'liwan',
  version: '1.2.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { ar: './assets/locales/ar.json' },
  ios: {
    bundleIdentifier: applicationId,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    'expo-video',
    // `supportsRTL` and `forcesRTL` stay unset: on iOS they overwrite the user's direction.
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PURPOSE,
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/logo.png',
        imageWidth: 112,
        backgroundColor: '#F5F6F8',
        dark: { backgroundColor: '#0F141B' },
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL, apiPort: process.env.API_PORT ?? '8000' },
};

export default config;
