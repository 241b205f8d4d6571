import { MEDIA_BYTES_MAX, MEDIA_MEGABYTES_MAX } from '@porchlight/core/media';
import { Refusal } from '@porchlight/core/refusal';
import { SECOND } from '@porchlight/core/time';
import {
  VIDEO_BITS_PER_SECOND,
  exceedsDuration,
  formatVideoDuration,
  getVideoBitrate,
} from '@porchlight/core/video';
import { keepAttachment } from './attachments';
import { compressVideo, readVideoDurationMs } from './compressVideo';
import { makeThumbnail } from './photos';

const estimateCompressedBytes = (durationMs) => (durationMs / SECOND) * (VIDEO_BITS_PER_SECOND / 8);

const createSizeRefusal = (name) => new Refusal('namedFileTooLarge', { name, limit: MEDIA_MEGABYTES_MAX });

/** Throws before transcoding starts if `asset` exceeds `maxSeconds`, or would exceed the size limit once compressed. */
function validateVideo(asset, { name, durationMs, maxSeconds }) {
  if (exceedsDuration(durationMs, maxSeconds)) {
    throw new Refusal('videoTooLong', { name, duration: formatVideoDuration(durationMs), limit: maxSeconds });
  }
  if (asset.fileSize > MEDIA_BYTES_MAX && estimateCompressedBytes(durationMs) > MEDIA_BYTES_MAX) {
    throw createSizeRefusal(name);
  }
}

/** Converts a picked or recorded video to an attachment. Every failure is thrown as a `Refusal`. */
export async function prepareVideo(uid, asset, { maxSeconds = Infinity, signal, onProgress }) {
  const name = asset.fileName ?? asset.uri.split('/').pop();
  try {
    const durationMs = await readVideoDurationMs(asset);
    validateVideo(asset, { name, durationMs, maxSeconds });
    const bitrate = getVideoBitrate({ byteCount: asset.fileSize, durationMs });
    const { posterUri, release, ...video } = await compressVideo(asset, { bitrate, signal, onProgress });
    try {
      const thumbUri = await makeThumbnail(posterUri);
      return await keepAttachment(uid, { type: 'video', contentType: 'video/mp4', name, thumbUri, ...video });
    } finally {
      release();
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (asset.fileSize > MEDIA_BYTES_MAX) throw createSizeRefusal(name);
    throw new Refusal('fileUnreadable', { name, cause: error.message });
  }
}
