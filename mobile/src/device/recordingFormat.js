/** iOS and Android both record AAC in an MP4 container. */
export const getRecordingMimeType = () => 'audio/mp4';
