import { File } from 'expo-file-system';

export const readRecordingBase64 = (uri) => new File(uri).base64();
export const deleteRecording = (uri) => new File(uri).delete();
