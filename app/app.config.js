const { version } = require('../package.json');
const brand = require('./theme/brand.json');

const identifier = process.env.APP_ID ?? 'app.doneby.tasks';
const [navy] = brand.navy;

module.exports = {
  name: 'Doneby',
  slug: 'doneby',
  description: 'Who does it, and by when.',
  version,
  icon: './assets/icon.png',
  primaryColor: navy,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    // Tasks kept on the device stay out of the phone's cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: navy,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // The first plugin has the last word.
    ['./plugins/withoutUnusedPermissions', { usesRemotePush: Boolean(process.env.PUSH_CHANNEL) }],
    'expo-font',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: navy },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: brand.orange }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
  ],
  // Where the server serves the web app.
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.SERVER_URL, sentryDsn: process.env.SENTRY_DSN },
};
