const { withInfoPlist } = require('expo/config-plugins');

const APP_ID = 'app.porchlight.family';
const NIGHT = '#0F172A';

const CAMERA = 'Porchlight uses the camera for the photos, Sparks and video calls that you start.';
const MICROPHONE =
  'Porchlight uses the microphone for the calls, voice notes, videos and spoken questions that you start.';
const PHOTOS = 'Porchlight opens the photos and videos that you choose to share with your family.';
const SAVE_PHOTOS = 'Porchlight adds the photos and videos that you save to your library.';
const LOCATION = 'Porchlight shows where you are to the relatives you choose, only while you share it.';
const LOCATION_ALWAYS =
  'With Always sharing on, Porchlight updates the relatives you chose about hourly, even while it is closed.';
const LOCAL_NETWORK = 'Porchlight connects your calls directly to relatives who are on the same Wi-Fi.';

/** expo-task-manager always adds the `fetch` background mode. The app's only task is a location task. */
const removeBackgroundFetchMode = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const infoPlist = plistConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });

const asset = (name) => require.resolve(`./assets/${name}.png`);

module.exports = {
  name: 'Porchlight',
  slug: 'porchlight',
  scheme: 'porchlight',
  version: require('./package.json').version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  backgroundColor: NIGHT,
  icon: asset('icon'),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: LOCAL_NETWORK,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: asset('mark'), backgroundColor: NIGHT },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { favicon: asset('icon'), output: 'single', themeColor: NIGHT },
  plugins: [
    ['expo-splash-screen', { image: asset('mark'), imageWidth: 220, backgroundColor: NIGHT }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS, cameraPermission: CAMERA, microphonePermission: MICROPHONE },
    ],
    ['expo-camera', { cameraPermission: CAMERA, microphonePermission: MICROPHONE }],
    [
      'expo-media-library',
      { photosPermission: PHOTOS, savePhotosPermission: SAVE_PHOTOS, granularPermissions: [] },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE, enableBackgroundPlayback: false }],
    ['@config-plugins/react-native-webrtc', { cameraPermission: CAMERA, microphonePermission: MICROPHONE }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION,
        locationAlwaysAndWhenInUsePermission: LOCATION_ALWAYS,
        locationAlwaysPermission: LOCATION_ALWAYS,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    'expo-notifications',
    removeBackgroundFetchMode,
  ],
};
