import * as ImagePicker from 'expo-image-picker';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';

// The native picker rejects the whole selection if it cannot read one item, and does not identify that item.
function throwPickerRefusal(error) {
  throw new Refusal('pickerFailed', { cause: error.message });
}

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
  }).catch(throwPickerRefusal);
  return assets ?? [];
}
