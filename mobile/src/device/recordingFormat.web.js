// In order of preference: every phone plays AAC in MP4, and iOS does not play WebM.
const MIME_TYPES = ['audio/mp4;codecs=mp4a.40.2', 'audio/mp4'];

export const getRecordingMimeType = () =>
  MIME_TYPES.find((mimeType) => globalThis.MediaRecorder?.isTypeSupported(mimeType)) ?? 'audio/webm';
