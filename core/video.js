import { SECOND } from './time.js';

export const VIDEO_LONG_SIDE_MAX = 1280;
export const VIDEO_BITS_PER_SECOND = 2_500_000;
const VIDEO_BITS_PER_SECOND_MIN = 250_000;
export const SPARK_SECONDS_MAX = 60;

// H.264 encoders require even dimensions.
const roundToEven = (pixels) => Math.max(2, 2 * Math.round(pixels / 2));

/** Returns the output size for a source of `width` × `height`: same aspect ratio, about 720p, never upscaled. */
export function getCompressedSize({ width, height }) {
  const scale = Math.min(1, VIDEO_LONG_SIDE_MAX / Math.max(width, height));
  return { width: roundToEven(width * scale), height: roundToEven(height * scale) };
}

/** Returns the target bitrate, which does not exceed the source's, so that compression does not enlarge a file. */
export function getVideoBitrate({ byteCount, durationMs }) {
  const sourceBitrate = Math.round((byteCount * 8) / (durationMs / SECOND)) || VIDEO_BITS_PER_SECOND;
  return Math.min(VIDEO_BITS_PER_SECOND, Math.max(VIDEO_BITS_PER_SECOND_MIN, sourceBitrate));
}

/** Compares whole seconds, so a clip that a gallery lists as 1:00 passes a `maxSeconds` of 60. */
export const exceedsDuration = (durationMs, maxSeconds) => Math.floor(durationMs / SECOND) > maxSeconds;

/** Formats `durationMs` as m:ss. */
export function formatVideoDuration(durationMs) {
  const seconds = Math.floor(durationMs / SECOND);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
