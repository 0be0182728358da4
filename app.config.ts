import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const CHROME_COLOR = '#1a1a1a';
const APP_ID = process.env.APP_ID ?? 'org.descant.hymnbook';

const config: ExpoConfig = {
  name: 'Descant',
  slug: 'descant',
  scheme: 'descant',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: CHROME_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Lets favorites, lists and settings move to a new phone with the system's backup.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: CHROME_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['en', 'es', 'fr', 'de', 'pt'], supportsRTL: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: CHROME_COLOR },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
