const path = require('node:path');

const appId = process.env.APP_ID || 'app.bluehour';
const cameraPermission =
  'Bluehour uses the camera to scan the code on your table and to take a profile photo.';

// Expo's template and our libraries would merge these into the Android manifest.
const unusedPermissions = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The rest come with Gradle dependencies, so prebuild does not show them.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // A count on the app's icon, for each maker's launcher.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// Relative to whichever project uses this config, since the dev entry shares it.
module.exports = ({ projectRoot }) => {
  const image = (name) =>
    `./${path.relative(projectRoot, require.resolve(`./assets/images/${name}.png`))}`;
  if (!process.env.API_URL) throw new Error("Set API_URL to the server's public address.");

  return {
    name: 'Bluehour',
    slug: 'bluehour',
    version: '1.0.0',
    scheme: appId,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: image('icon'),
    ios: {
      bundleIdentifier: appId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appId,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: image('adaptive-foreground'),
        backgroundImage: image('adaptive-background'),
        monochromeImage: image('adaptive-monochrome'),
      },
      blockedPermissions: unusedPermissions,
    },
    web: { output: 'single', favicon: image('favicon'), themeColor: '#2563EB' },
    plugins: [
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
      [
        'expo-image-picker',
        {
          cameraPermission,
          photosPermission: 'Bluehour uses the photo that you pick as your profile photo.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Bluehour uses your location to show the venues nearest to you.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: image('notification-icon'), color: '#2563EB', defaultChannel: 'updates' },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: image('mark'),
          imageWidth: 140,
          backgroundColor: '#F8FAFC',
          dark: { backgroundColor: '#09090B' },
        },
      ],
    ],
    experiments: { reactCompiler: true },
    extra: { apiUrl: process.env.API_URL.replace(/\/+$/, '') },
  };
};
