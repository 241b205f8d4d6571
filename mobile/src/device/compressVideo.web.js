import { Refusal, refuseUnless } from '@porchlight/core/refusal';

/** Downloads the transcoder, which is a separate bundle because of its size. */
async function loadTranscoder() {
  refuseUnless('VideoEncoder' in window, 'videoUnsupported');
  try {
    return await import('./webCodecsTranscoder');
  } catch (error) {
    throw new Refusal('offline', { cause: error.message });
  }
}

export const readVideoDurationMs = async (asset) => (await loadTranscoder()).readDurationMs(asset.file);

export const compressVideo = async (asset, options) =>
  (await loadTranscoder()).transcodeFile(asset.file, options);
