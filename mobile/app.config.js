const path = require('node:path');

const appId = process.env.APP_ID || 'app.bluehour';
const cameraPermission =
  'Bluehour uses the camera to scan the code on your table and to take a profile photo.';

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
      blockedPermissions: ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'].map(
        (name) => `android.permission.${name}`,
      ),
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
