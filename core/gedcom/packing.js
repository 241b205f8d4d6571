import { unzipSync } from 'fflate';
import { Refusal } from '../refusal.js';

export const isZip = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 9;

/** The encoding that a byte order mark names, or null without one. */
export function markedEncoding([first, second, third]) {
  if (first === 0xef && second === 0xbb && third === 0xbf) return 'utf-8';
  if (first === 0xff && second === 0xfe) return 'utf-16le';
  return first === 0xfe && second === 0xff ? 'utf-16be' : null;
}

function unzip(bytes, filter, damaged) {
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    throw Object.assign(new Refusal(damaged), { cause });
  }
}

/**
 * The files in a zip, as `{name, size, read()}`. Nothing is unpacked until it is read, and then to no more
 * than its `size`. `damaged` is the reason to refuse a broken archive with.
 */
export function listZip(bytes, damaged) {
  const files = [];
  const list = ({ name, originalSize }) => {
    // A damaged directory can claim billions of files, and each real one takes 46 bytes or more.
    if (files.length * 46 > bytes.length) throw new RangeError('More files than the archive can hold');
    const place = files.length;
    const read = () => {
      let seen = 0;
      return unzip(bytes, () => seen++ === place, damaged)[name];
    };
    files.push({ name, size: originalSize, read });
    return false;
  };
  unzip(bytes, list, damaged);
  return files.filter(({ name }) => !name.startsWith('__MACOSX/'));
}
