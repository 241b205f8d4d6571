import { DAY, HOUR, MINUTE } from './time.js';

/** The maximum age of the sign-in that authorizes an account deletion. */
export const RECENT_SIGN_IN_MS = 10 * MINUTE;

/** A purge repeats after this delay, to delete what in-flight triggers and jobs wrote during its first pass. */
export const FINAL_PURGE_DELAY_MS = DAY;

/** Exceeds the lifetime of an upload URL, so no object can be stored after its media record has been deleted. */
export const FAMILY_PURGE_DELAY_MS = 2 * HOUR;

export const EXPORT_RETENTION_DAYS = 3;

// One archive must be built within the 540 s function timeout, and stay under the 5 GB limit of one S3 PUT.
export const ARCHIVE_MEDIA_BYTES_MAX = 2.5e9;
export const ARCHIVE_FILE_COUNT_MAX = 2000;

const ORIGINAL_NAME_LENGTH_MAX = 50;
const FILE_EXTENSIONS = {
  'image/jpeg': 'jpg',
  'video/mp4': 'mp4',
  'video/webm': 'webm',
  'audio/mp4': 'm4a',
  'audio/webm': 'weba',
  'application/octet-stream': 'bin',
};

export const getDataExportPath = (memberId) => `dataExports/${memberId}`;

/** Returns the longest prefix of `files` (each with `bytes`) that fits in one archive. */
export function selectArchiveMedia(files) {
  const selectedFiles = [];
  let totalBytes = 0;
  for (const file of files.slice(0, ARCHIVE_FILE_COUNT_MAX)) {
    totalBytes += file.bytes;
    if (totalBytes > ARCHIVE_MEDIA_BYTES_MAX) break;
    selectedFiles.push(file);
  }
  return selectedFiles;
}

/** Returns the unique path of the `media` record in an archive. `originalName` is the name of a generic file. */
export function getMediaEntryName(media, originalName) {
  const date = new Date(media.takenAt ?? media.uploadedAt).toISOString().slice(0, 10);
  const uniquePart = media.id.slice(`${media.ownerId}_`.length, media.id.lastIndexOf('.'));
  // The end of a long name is kept, because it holds the extension.
  const suffix = originalName
    ? `-${[...originalName].slice(-ORIGINAL_NAME_LENGTH_MAX).join('')}`
    : `.${FILE_EXTENSIONS[media.contentType]}`;
  const fileName = `${date}-${uniquePart}${suffix}`.replace(/[/\\:*?"<>|\p{Cc}]/gu, '_');
  return `media/${fileName}`;
}
