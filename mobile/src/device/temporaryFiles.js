import { Directory, Paths } from 'expo-file-system';
import { getExportDirectory } from './exportDirectory';

// The cache directories in which Expo's pickers, camera and recorder, and the video compressor, leave their output.
const LIBRARY_DIRECTORY_NAMES = [
  'Audio',
  'Camera',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
  'thumbnails',
];

/** Deletes the app's copies of the files that were picked, recorded or exported on this device. */
export function deleteTemporaryFiles() {
  const libraryDirectories = LIBRARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
  for (const directory of [getExportDirectory(), ...libraryDirectories]) {
    if (directory.exists) directory.delete();
  }
}
