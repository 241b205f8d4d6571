import { parse } from 'exifr/dist/lite.esm.mjs';
import { logFailure } from '../utils/log';

export default async function takenAtOf({ file }) {
  if (!/jpeg|hei[cf]|avif/.test(file.type)) return null;
  // Damaged metadata costs a photo its date, not its place in the post.
  const tags = await parse(file, { gps: false }).catch(logFailure('Reading the date of a photo'));
  return tags?.DateTimeOriginal?.getTime?.() || null;
}
