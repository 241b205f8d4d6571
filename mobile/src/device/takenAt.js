import { parseISO } from 'date-fns/parseISO';

/** When a picked photo was taken, or null. The camera's date has no zone, so it is read in the phone's. */
export default async function takenAtOf({ exif }) {
  const written = exif?.DateTimeOriginal ?? '';
  return parseISO(written.replace(/^(\d{4}):(\d\d):/, '$1-$2-')).getTime() || null;
}
