import { getDocumentAsync } from 'expo-document-picker';
import { FILE_NAME_MAX } from '@porchlight/core/chat';
import { CONTENT_TYPES, MEDIA_BYTES_MAX, MEDIA_MEGABYTES_MAX } from '@porchlight/core/media';
import { refuseUnless } from '@porchlight/core/refusal';
import { keepAttachment } from './attachments';

/** Opens the system file picker. Resolves to the chosen assets, or to an empty array if it is cancelled. */
export async function pickDocuments() {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return assets ?? [];
}

/** Converts a picked asset to an attachment. Throws if it is empty or larger than MEDIA_BYTES_MAX. */
export async function prepareDocument(uid, { uri, name, size }) {
  // Some Android providers report no size; the server then enforces both limits.
  refuseUnless(size !== 0, 'fileEmpty');
  refuseUnless((size ?? 0) <= MEDIA_BYTES_MAX, 'fileTooLarge', { limit: MEDIA_MEGABYTES_MAX });
  const [contentType] = CONTENT_TYPES.file;
  return keepAttachment(uid, { type: 'file', contentType, uri, name: name.slice(-FILE_NAME_MAX) });
}
