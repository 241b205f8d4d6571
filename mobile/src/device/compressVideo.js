import { parseISO } from 'date-fns/parseISO';
import { File, FileMode } from 'expo-file-system';
import { stripMp4Metadata } from '@porchlight/core/mp4';
import { SECOND } from '@porchlight/core/time';
import { VIDEO_LONG_SIDE_MAX } from '@porchlight/core/video';

// Loading the module instantiates its native object, so it is deferred until the first video.
const loadCompressor = () => require('react-native-compressor');

// `createVideoThumbnail` returns a bare path on iOS and a file URI on Android.
const convertToFileUri = (path) => (path.startsWith('file://') ? path : `file://${path}`);

/** Removes GPS from the file at `uri`. The compressor copies it from the source and has no option to omit it. */
function stripMetadata(uri) {
  const handle = new File(uri).open(FileMode.ReadWrite);
  try {
    stripMp4Metadata({
      size: handle.size,
      read(offset, length) {
        handle.offset = offset;
        return handle.readBytesSync(length);
      },
      write(offset, bytes) {
        handle.offset = offset;
        handle.writeBytesSync(bytes);
      },
    });
  } finally {
    handle.close();
  }
}

async function transcodeFile(sourceUri, { bitrate, signal, onProgress }) {
  const { Video } = loadCompressor();
  let cancellationId;
  const cancelCompression = () => Video.cancelCompression(cancellationId);
  const options = {
    compressionMethod: 'manual',
    maxSize: VIDEO_LONG_SIDE_MAX,
    bitrate,
    progressDivider: 1,
    getCancellationId: (id) => (cancellationId = id),
  };
  signal.addEventListener('abort', cancelCompression);
  try {
    return await Video.compress(sourceUri, options, onProgress);
  } finally {
    signal.removeEventListener('abort', cancelCompression);
  }
}

export const readVideoDurationMs = async (asset) => asset.duration;

/**
 * Transcodes `asset` to an MP4 of about 720p without metadata. `options` is `{bitrate, signal, onProgress}`. Returns
 * `{uri, posterUri, width, height, durationMs, takenAt, release}`, where `release` deletes both temporary files.
 */
export async function compressVideo(asset, options) {
  const { createVideoThumbnail, getVideoMetaData } = loadCompressor();
  const uri = await transcodeFile(asset.uri, options);
  stripMetadata(uri);
  // Called after transcoding because, on iOS, `getVideoMetaData` never settles for a file without a video track.
  const [source, output, poster] = await Promise.all([
    getVideoMetaData(asset.uri),
    getVideoMetaData(uri),
    createVideoThumbnail(uri),
  ]);
  const posterUri = convertToFileUri(poster.path);
  // The track's dimensions ignore its rotation; the poster's do not.
  const isRotated = poster.width > poster.height !== output.width > output.height;
  return {
    uri,
    posterUri,
    width: isRotated ? output.height : output.width,
    height: isRotated ? output.width : output.height,
    durationMs: Math.round(output.duration * SECOND),
    takenAt: parseISO(String(source.creationDate ?? source.creationTime)).getTime() || null,
    release: () => [uri, posterUri].forEach((fileUri) => new File(fileUri).delete()),
  };
}
