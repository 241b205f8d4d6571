import {
  BlobSource,
  CanvasSink,
  Conversion,
  Input,
  MATROSKA,
  MP4,
  MPEG_TS,
  Mp4OutputFormat,
  Output,
  QTFF,
  Quality,
  StreamTarget,
  WEBM,
  canEncodeAudio,
  getFirstEncodableVideoCodec,
} from 'mediabunny';
import { refuseUnless } from '@porchlight/core/refusal';
import { SECOND } from '@porchlight/core/time';
import { getCompressedSize } from '@porchlight/core/video';

const INPUT_FORMATS = [MP4, QTFF, WEBM, MATROSKA, MPEG_TS];
const CHUNK_BYTES = 4 * 2 ** 20;

// The first frames of a recording are often dark while the exposure settles.
const POSTER_OFFSET_SECONDS = 0.5;

const openInput = (file) => new Input({ source: new BlobSource(file), formats: INPUT_FORMATS });

/** Returns an output target that writes to a Blob, which the browser stores outside the JavaScript heap. */
function createBlobTarget() {
  let blob = new Blob();
  const stream = new WritableStream({
    write({ data, position }) {
      const padding = new Uint8Array(Math.max(0, position - blob.size));
      const parts = [blob.slice(0, position), padding, data, blob.slice(position + data.length)];
      blob = new Blob(parts, { type: 'video/mp4' });
    },
  });
  return { target: new StreamTarget(stream, { chunked: true, chunkSize: CHUNK_BYTES }), getBlob: () => blob };
}

/** Prefers AAC, which every phone plays. An AAC source is copied, so it needs no encoder. */
async function getAudioOptions(audioTrack) {
  const canOutputAac = (await audioTrack.getCodec()) === 'aac' || (await canEncodeAudio('aac'));
  return { codec: canOutputAac ? 'aac' : 'opus' };
}

async function encodeMp4(input, size, { bitrate, signal, onProgress }) {
  const codec = await getFirstEncodableVideoCodec(['avc', 'vp9'], size);
  refuseUnless(codec, 'videoUnsupported');
  const { target, getBlob } = createBlobTarget();
  const conversion = await Conversion.init({
    input,
    output: new Output({ format: new Mp4OutputFormat(), target }),
    tracks: 'primary',
    video: {
      ...size,
      fit: 'contain',
      codec,
      quality: new Quality({ bitrate }),
      allowTransformationMetadata: false,
    },
    audio: getAudioOptions,
    // Without `tags`, the source's metadata is copied, including GPS.
    tags: {},
    showWarnings: false,
  });
  const lostTrack = conversion.discardedTracks.find(({ reason }) => reason !== 'discarded_by_user');
  if (lostTrack) throw new Error(`Cannot convert the ${lostTrack.track.type} track: ${lostTrack.reason}.`);

  signal.throwIfAborted();
  const cancelConversion = () => conversion.cancel();
  signal.addEventListener('abort', cancelConversion);
  conversion.onProgress = onProgress;
  try {
    await conversion.execute();
  } finally {
    signal.removeEventListener('abort', cancelConversion);
  }
  return getBlob();
}

async function extractPosterUri(videoTrack, size) {
  const timestamp = (await videoTrack.getFirstTimestamp()) + POSTER_OFFSET_SECONDS;
  const { canvas } = await new CanvasSink(videoTrack, { ...size, fit: 'contain' }).getCanvas(timestamp);
  return canvas.toDataURL('image/jpeg');
}

export async function readDurationMs(file) {
  const input = openInput(file);
  try {
    return Math.round((await input.computeDuration()) * SECOND);
  } finally {
    input.dispose();
  }
}

/** The browser's implementation of `compressVideo`, for a `file` that is a Blob. */
export async function transcodeFile(file, options) {
  const input = openInput(file);
  try {
    const videoTrack = await input.getPrimaryVideoTrack();
    if (!videoTrack) throw new Error('The file has no video track.');
    const size = getCompressedSize({
      width: await videoTrack.getDisplayWidth(),
      height: await videoTrack.getDisplayHeight(),
    });
    const blob = await encodeMp4(input, size, options);
    const posterUri = await extractPosterUri(videoTrack, size);
    const durationMs = await readDurationMs(blob);
    const { date, creationTime } = await input.getMetadataTags();
    const takenAt = (date ?? creationTime)?.getTime() || null;
    const uri = URL.createObjectURL(blob);
    return { uri, posterUri, ...size, durationMs, takenAt, release: () => URL.revokeObjectURL(uri) };
  } finally {
    input.dispose();
  }
}
