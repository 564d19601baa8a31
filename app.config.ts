import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.rabiang';
const BRAND_COLOR = '#126dcc';
// Expo's template and the libraries declare these for features that the app does not use.
const UNUSED_PERMISSIONS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const {
  API_URL,
  APPLE_TEAM_ID,
  GOOGLE_MAPS_ANDROID_API_KEY,
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICES_PLIST,
} = process.env;

// Prebuild fails when the Firebase plugins are listed without their service files.
const firebasePlugins =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const createAppConfig = (apiUrl: string): ExpoConfig => ({
  name: 'Rabiang',
  slug: 'rabiang',
  scheme: 'rabiang',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { th: './assets/locales/th.json' },
  extra: { apiUrl },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: APPLE_TEAM_ID,
    supportsTablet: true,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // For "Save Image" in the share sheet and the in-app browser.
      NSPhotoLibraryAddUsageDescription: 'Rabiang saves the pictures and videos that you choose.',
    },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy one user's cached data to another phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_COLOR },
    googleServicesFile: GOOGLE_SERVICES_JSON,
    blockedPermissions: UNUSED_PERMISSIONS.map(name => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    // Firebase resolves through Swift Package Manager, which needs dynamic frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ['expo-localization', { supportedLocales: ['th', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Rabiang uses the camera to photograph work and for video calls.',
        photosPermission: 'Rabiang opens your photos so that you can attach them.',
        microphonePermission: 'Rabiang uses the microphone for calls and meetings.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Rabiang records your location only while you are checked in.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY }],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND_COLOR }],
    './plugins/withAppShortcuts',
    './plugins/withMeetings',
    './plugins/withStorageSize',
    '@bacons/apple-targets',
    'expo-video',
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-pdf',
    ...firebasePlugins,
  ],
});

export default function loadAppConfig() {
  if (!API_URL) throw new Error('API_URL must be set to the address of the Rabiang server');
  return createAppConfig(API_URL);
}
