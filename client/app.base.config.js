const path = require('node:path');

const { withAndroidManifest } = require('expo/config-plugins');

const { version } = require('./package.json');

const BRAND_COLOR = '#FFC933';
const INK_COLOR = '#0F172A';

// The share sheet offers "Save Image" only to an app that has the photo library text.
const IOS_PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Jekpas uses your location to set your pickup point, and to send your position if you use SOS during a ride.',
    NSPhotoLibraryAddUsageDescription:
      'Jekpas saves the payment QR so that you can upload it in your wallet app.',
  },
  id: {
    NSLocationWhenInUseUsageDescription:
      'Jekpas memakai lokasimu untuk menentukan titik jemput, dan untuk mengirim posisimu saat kamu memakai SOS.',
    NSPhotoLibraryAddUsageDescription:
      'Jekpas menyimpan QR pembayaran agar bisa kamu unggah di m-banking atau e-wallet.',
  },
};

/** Expo's template and Notifee declare these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'SCHEDULE_EXACT_ALARM',
  'USE_FULL_SCREEN_INTENT',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
];

function getAssetPath(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

/** Without a key the Android app crashes at its first map, and Expo does not check for one. */
function withRequiredMapsKey(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    if (!process.env.GOOGLE_MAPS_API_KEY)
      throw new Error('GOOGLE_MAPS_API_KEY is not set. An Android build needs it.');
    return manifestConfig;
  });
}

/**
 * Returns the config that the release and the development build share.
 * @param {{ name: string, applicationId: string }} identity
 * @returns {import('expo/config').ExpoConfig}
 */
exports.createAppConfig = ({ name, applicationId }) =>
  withRequiredMapsKey({
    name,
    slug: 'jekpas',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: getAssetPath('icon.png'),
    locales: { en: { ios: IOS_PERMISSION_TEXTS.en }, id: { ios: IOS_PERMISSION_TEXTS.id } },
    ios: {
      bundleIdentifier: applicationId,
      infoPlist: { ...IOS_PERMISSION_TEXTS.en },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      // A backup would copy the offline cache of orders and addresses off the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: INK_COLOR,
      },
      // expo-task-manager schedules persisted jobs, which need RECEIVE_BOOT_COMPLETED.
      permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
      blockedPermissions: UNUSED_PERMISSIONS.map(
        (permission) => `android.permission.${permission}`,
      ),
    },
    plugins: [
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
      [
        'expo-splash-screen',
        { image: getAssetPath('splash-icon.png'), imageWidth: 120, backgroundColor: BRAND_COLOR },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: ['id', 'en'] }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: getAssetPath('notification-icon.png'),
        },
      ],
      [
        'expo-build-properties',
        // Notifee ships its Android library inside the npm package.
        {
          android: {
            extraMavenRepos: [
              path.join(require.resolve('@notifee/react-native/package.json'), '../android/libs'),
            ],
          },
        },
      ],
    ],
  });
