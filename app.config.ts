import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins.js';

const appId = process.env.LARDER_APP_ID ?? 'com.example.larder';
const androidGoogleMapsApiKey = process.env.LARDER_ANDROID_MAPS_KEY;
const passkeyDomain = process.env.LARDER_PASSKEY_DOMAIN;

const BRAND_GREEN = '#047857';

const config: ExpoConfig = {
  name: 'Larder',
  slug: 'larder',
  scheme: 'larder',
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND_GREEN,
    },
    // A customer's cached orders stay out of cloud backups.
    allowBackup: false,
    // The nearest branch needs only a rough position; the rest come with Expo's template.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', lang: 'en-GB', favicon: './assets/icon.png', themeColor: BRAND_GREEN },
  experiments: { reactCompiler: true },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey), passkeyDomain },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND_GREEN }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Larder sorts branches by distance. Your location stays on this device.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND_GREEN }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

// Android's default of 6 MB is too little for a large catalogue beside a year of orders.
export default withGradleProperties(config, (android) => {
  const key = 'AsyncStorage_db_size_in_MB';
  const others = android.modResults.filter((entry) => entry.type !== 'property' || entry.key !== key);
  android.modResults = [...others, { type: 'property', key, value: '64' }];
  return android;
});
