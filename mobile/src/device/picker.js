import * as ImagePicker from 'expo-image-picker';
import { refuseUnless } from '@porchlight/core/refusal';

/** Opens the library or the camera and returns the selected assets, or an empty array if the user cancels. */
export async function pickAssets({ camera = false, limit = 1, mediaTypes = ['images'] } = {}) {
  if (camera) refuseUnless((await ImagePicker.requestCameraPermissionsAsync()).granted, 'cameraDenied');
  const launch = camera ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launch({
    mediaTypes,
    exif: true,
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    shouldDownloadFromNetwork: true,
  });
  return assets ?? [];
}
