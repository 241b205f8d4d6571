// expo-video and expo-file-system ship their own mocks, which jest-expo loads.

jest.mock('react-native-compressor', () => require('../support/compressorMock'));

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ assets: null })),
  launchCameraAsync: jest.fn(async () => ({ assets: null })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

jest.mock('expo-image-manipulator', () => {
  const createImage = (uri) => ({ saveAsync: async () => ({ uri, width: 4, height: 3 }), release() {} });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: (uri) => ({ renderAsync: async () => createImage(uri) }) },
  };
});

jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  Asset: { create: jest.fn() },
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-camera', () => require('../support/cameraMock'));
