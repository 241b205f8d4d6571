import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** Deletes the app's copy of the last file that was saved or shared. */
export function deleteExportedFile() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/**
 * Returns a File named `fileName` in an empty cache directory. The previous export is deleted here rather than after
 * sharing, because on Android the receiving app can still be reading it when `shareAsync` resolves.
 */
function createExportFile(fileName) {
  deleteExportedFile();
  const directory = getExportDirectory();
  directory.create();
  // `fileName` can come from another member, so it must not be able to form a path.
  return new File(directory, fileName.replace(/[/\\:*?"<>|%#]|^\.+/g, '_'));
}

async function downloadFile({ url, fileName }) {
  const file = createExportFile(fileName);
  try {
    await (url.startsWith('file:') ? new File(url).copy(file) : File.downloadFileAsync(url, file));
  } catch (error) {
    throw new Refusal('downloadFailed', { cause: error.message });
  }
  return file;
}

/** Downloads `url` and opens the share sheet with it. */
export async function saveRemoteFile({ url, fileName }) {
  const file = await downloadFile({ url, fileName });
  await shareAsync(file.uri);
}

/** Writes `text` to a file and opens the share sheet with it. */
export async function saveTextFile({ text, fileName, mimeType }) {
  const file = createExportFile(fileName);
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Adds the photo or video at `url` to the device's photo library, using write-only permission. */
export async function saveToPhotoLibrary({ url, fileName }) {
  const { Asset, requestPermissionsAsync } = require('expo-media-library');
  const isWriteOnly = true;
  refuseUnless((await requestPermissionsAsync(isWriteOnly)).granted, 'photoLibraryDenied');
  const file = await downloadFile({ url, fileName });
  await Asset.create(file.uri);
  file.delete();
}
