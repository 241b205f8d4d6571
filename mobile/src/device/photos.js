import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Refusal } from '@porchlight/core/refusal';
import { keepAttachment } from './attachments';
import takenAtOf from './takenAt';

const FULL = { side: 2560, compress: 0.82 };
const THUMB = { side: 480, compress: 0.7 };

/** Writes only the pixels again, as JPEG, which leaves GPS and all other metadata behind. */
async function shrink(uri, { side, compress }) {
  const image = await ImageManipulator.manipulate(uri, { maxWidth: side, maxHeight: side }).renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress });
  } finally {
    image.release();
  }
}

export const makeThumbnail = async (uri) => (await shrink(uri, THUMB)).uri;

/** Turns a picked photo into an attachment. */
export async function preparePhoto(uid, asset) {
  const name = asset.fileName ?? asset.uri.split('/').pop();
  const { uri, width, height } = await shrink(asset.uri, FULL).catch((error) => {
    throw new Refusal('fileUnreadable', { name, cause: error.message });
  });
  const [thumbUri, takenAt] = await Promise.all([makeThumbnail(uri), takenAtOf(asset)]);
  return keepAttachment(uid, {
    type: 'image',
    contentType: 'image/jpeg',
    uri,
    thumbUri,
    name,
    width,
    height,
    takenAt,
  });
}
