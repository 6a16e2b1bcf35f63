import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_NAME = '또박급여';
const APPLICATION_ID = 'kr.ttobak.salary';
const BRAND_COLOR = '#0A6A42';

function readRatesUrl(): string | undefined {
  const ratesUrl = process.env.RATES_URL;
  if (!ratesUrl) {
    if (process.env.RELEASE_BUILD)
      throw new Error('RATES_URL is required when RELEASE_BUILD is set');
    return undefined;
  }
  if (!URL.canParse(ratesUrl) || new URL(ratesUrl).protocol !== 'https:') {
    throw new Error(`RATES_URL must be an HTTPS URL, received "${ratesUrl}"`);
  }
  return ratesUrl;
}

export default function createAppConfig(): ExpoConfig {
  return {
    name: APP_NAME,
    slug: 'ttobak-salary',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: '#0B7A4B',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'ko', CFBundleName: APP_NAME },
    },
    android: {
      package: APPLICATION_ID,
      // Saved pay must not leave the device through Android's cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      // The iOS 27 SDK requires the scene lifecycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['./plugins/withAndroidAccentColor', { darkColor: '#52CF94' }],
      ['expo-localization', { supportedLocales: ['ko'] }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 112,
          backgroundColor: '#F3F5F6',
          dark: { image: './assets/splash-icon.png', backgroundColor: '#0E1311' },
        },
      ],
    ],
    extra: { ratesUrl: readRatesUrl() },
  };
}
