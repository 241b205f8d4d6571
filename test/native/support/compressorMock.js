import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { buildBox } from '../../fixtures/mp4Boxes';

// Result shapes follow react-native-compressor's Swift and Kotlin sources. Like the library, it keeps the GPS.
export const GPS_COORDINATES = '+48.8584+002.2945/';

async function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  await file.write(content);
  return file.uri;
}

export const Video = {
  compress: jest.fn(() =>
    writeCacheFile('compressed.mp4', Uint8Array.from(buildBox('moov', buildBox('udta', GPS_COORDINATES)))),
  ),
  cancelCompression: jest.fn(),
};

export const getVideoMetaData = async () => ({
  width: 1280,
  height: 720,
  duration: 12,
  ...Platform.select({
    ios: { creationDate: '2024-06-01T12:00:00+0200' },
    android: { creationTime: '20240601T100000.000Z' },
  }),
});

export async function createVideoThumbnail() {
  const uri = await writeCacheFile('poster.jpeg', 'poster');
  return { path: Platform.OS === 'ios' ? uri.replace('file://', '') : uri, width: 288, height: 512 };
}
