import * as ImagePicker from 'expo-image-picker';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';

// Android's photo picker throws for a higher `selectionLimit`. 0 means the platform's own maximum.
const SELECTION_LIMIT_MAX = 100;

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
    selectionLimit: limit > SELECTION_LIMIT_MAX ? 0 : limit,
    shouldDownloadFromNetwork: true,
  }).catch(throwPickerRefusal);
  return assets ?? [];
}
