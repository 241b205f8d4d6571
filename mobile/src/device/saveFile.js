import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { getExportDirectory } from './exportDirectory';

/**
 * Returns a File named `fileName` in an empty cache directory. The previous export is deleted here rather than after
 * sharing, because on Android the receiving app can still be reading it when `shareAsync` resolves.
 */
function createExportFile(fileName) {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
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

/** Opens `file` in the platform's viewer, or in the share sheet if no installed app can show it. */
async function openFile(file, options = {}) {
  const canPreview = await file.canPreview(options);
  await (canPreview ? file.preview(options) : shareAsync(file.uri, options));
}

async function copyWithUnusedName(file, directory) {
  try {
    await file.copy(directory);
  } catch (error) {
    if (error.code !== 'ERR_DESTINATION_ALREADY_EXISTS') throw error;
    file.rename(`${Date.now()}-${file.name}`);
    await file.copy(directory);
  }
}

async function copyToPickedDirectory(file) {
  try {
    await copyWithUnusedName(file, await Directory.pickDirectoryAsync());
  } catch (error) {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw new Refusal('saveFailed', { cause: error.message });
  }
}

/** Downloads `url` and lets the user choose where to store it. Only iOS offers that in its share sheet. */
export async function saveRemoteFile({ url, fileName }) {
  const file = await downloadFile({ url, fileName });
  await (Platform.OS === 'android' ? copyToPickedDirectory(file) : shareAsync(file.uri));
}

export async function openRemoteFile({ url, fileName }) {
  await openFile(await downloadFile({ url, fileName }));
}

export async function openTextFile({ text, fileName, mimeType }) {
  const file = createExportFile(fileName);
  await file.write(text);
  await openFile(file, { mimeType });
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
