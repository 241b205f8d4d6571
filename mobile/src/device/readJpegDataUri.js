import { File } from 'expo-file-system';

/** Returns the JPEG file at `localUri` as a data URI. */
export default async function readJpegDataUri(localUri) {
  return `data:image/jpeg;base64,${await new File(localUri).base64()}`;
}
