const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const TYPE_OFFSET = 4;
const ZERO_FILL_CHUNK_BYTES = 1e6;

const CONTAINER_TYPES = ['moov', 'trak'];

// GPS is stored in udta (©xyz, loci), meta (com.apple.quicktime.location) or uuid (XMP) boxes.
const METADATA_TYPES = ['udta', 'meta', 'uuid'];

const FREE_TYPE = Uint8Array.from([...'free'], (character) => character.charCodeAt(0));

/** Returns `{type, start, bodyStart, end}` for the box at offset `start`. Throws if it overruns `parentEnd`. */
function readBox(file, start, parentEnd) {
  const header = file.read(start, Math.min(LARGE_HEADER_BYTES, parentEnd - start));
  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  const type = String.fromCharCode(...header.subarray(TYPE_OFFSET, HEADER_BYTES));
  let size = view.getUint32(0);
  let headerBytes = HEADER_BYTES;
  // A size of 1 means that a 64-bit size follows the type, and 0 that the box extends to the end of the file.
  if (size === 1) {
    size = view.getUint32(8) * 2 ** 32 + view.getUint32(12);
    headerBytes = LARGE_HEADER_BYTES;
  } else if (size === 0) {
    size = parentEnd - start;
  }
  if (size < headerBytes || start + size > parentEnd) {
    throw new Error(`MP4 box "${type}" at offset ${start} has invalid size ${size}.`);
  }
  return { type, start, bodyStart: start + headerBytes, end: start + size };
}

function eraseBox(file, box) {
  file.write(box.start + TYPE_OFFSET, FREE_TYPE);
  for (let offset = box.bodyStart; offset < box.end; offset += ZERO_FILL_CHUNK_BYTES) {
    file.write(offset, new Uint8Array(Math.min(ZERO_FILL_CHUNK_BYTES, box.end - offset)));
  }
}

function eraseMetadataInRange(file, start, end) {
  let offset = start;
  while (offset + HEADER_BYTES <= end) {
    const box = readBox(file, offset, end);
    if (METADATA_TYPES.includes(box.type)) eraseBox(file, box);
    else if (CONTAINER_TYPES.includes(box.type)) eraseMetadataInRange(file, box.bodyStart, box.end);
    offset = box.end;
  }
}

/**
 * Overwrites the metadata boxes of an MP4 file with zero-filled `free` boxes of the same size, so sample offsets stay
 * valid. `file` is `{size, read(offset, length), write(offset, bytes)}`. Throws if the box structure is invalid.
 */
export function stripMp4Metadata(file) {
  eraseMetadataInRange(file, 0, file.size);
}
