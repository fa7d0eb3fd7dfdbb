const fileAssociations = require('./fileAssociations');

// Absolute paths, because dev/ is a second project root with the same configuration.
const ICON = require.resolve('../assets/images/icon.png');
const ADAPTIVE_ICON = require.resolve('../assets/images/adaptive-icon.png');
const SPLASH_ICON = require.resolve('../assets/images/splash-icon.png');

const APPLICATION_ID = 'app.dustbook';
const LOCATION_PURPOSE = 'Dustbook uses your location to navigate and to record your ride.';

function createAppConfig(apiUrl) {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
  return {
    name: 'Dustbook',
    slug: 'dustbook',
    scheme: 'dustbook',
    version: '0.1.0',
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: ICON,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      // The off-track tone also plays while the screen is off.
      infoPlist: { ...fileAssociations.infoPlist, UIBackgroundModes: ['audio'] },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: ADAPTIVE_ICON,
        monochromeImage: ADAPTIVE_ICON,
        backgroundColor: '#D43F0D',
      },
      // expo-task-manager schedules persisted jobs, which need RECEIVE_BOOT_COMPLETED.
      permissions: ['RECEIVE_BOOT_COMPLETED', 'VIBRATE'],
      // Expo's template and libraries declare these. Files arrive as content:// URLs, which need none.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      allowBackup: false,
      intentFilters: fileAssociations.intentFilters,
    },
    plugins: [
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE,
          locationAlwaysPermission: LOCATION_PURPOSE,
          locationAlwaysAndWhenInUsePermission:
            'Dustbook keeps recording your ride while the screen is off.',
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      [
        'expo-audio',
        // `enableBackgroundPlayback` would add Android's media service, which only lock screen controls use.
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: SPLASH_ICON,
          imageWidth: 112,
          backgroundColor: '#FFFFFF',
          dark: { image: SPLASH_ICON, backgroundColor: '#121212' },
        },
      ],
      'expo-font',
      'expo-iap',
      'expo-web-browser',
      require.resolve('./withBackupExclusion'),
    ],
    extra: {
      apiUrl,
      hasGoogleMapsKey: {
        android: Boolean(androidGoogleMapsApiKey),
        ios: Boolean(iosGoogleMapsApiKey),
      },
    },
  };
}

module.exports = { createAppConfig };
