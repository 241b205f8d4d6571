import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';

const MIME_PATTERNS = { images: 'image/*', videos: 'video/*' };

const convertToAsset = ({ uri, file }) => ({
  uri,
  file,
  type: file.type.startsWith('video/') ? 'video' : 'image',
  fileName: file.name,
  fileSize: file.size,
});

// In browsers, expo-image-picker decodes every selected file at once and rejects them all if one has an unknown type.
export async function pickAssets({ camera = false, limit = 1, mediaTypes = ['images'] } = {}) {
  if (camera) return (await launchCameraAsync({ mediaTypes })).assets ?? [];
  const type = mediaTypes.map((mediaType) => MIME_PATTERNS[mediaType]);
  const { assets } = await getDocumentAsync({ type, multiple: limit > 1, base64: false });
  return assets?.map(convertToAsset) ?? [];
}
