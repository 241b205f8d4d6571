import { deepEqual, equal, ok, throws } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { stripMp4Metadata } from '@porchlight/core/mp4';
import { exceedsDuration, formatVideoDuration, getCompressedSize } from '@porchlight/core/video';
import { buildBox } from '../fixtures/mp4Boxes.js';
import { holds } from '../support/property.js';

const COORDINATES = '+48.8584+002.2945/';
const sizes = fc.record({
  width: fc.integer({ min: 1, max: 8192 }),
  height: fc.integer({ min: 1, max: 8192 }),
});

function stripBuffer(...boxes) {
  const buffer = Buffer.concat(boxes);
  stripMp4Metadata({
    size: buffer.length,
    read: (offset, length) => buffer.subarray(offset, offset + length),
    write: (offset, bytes) => buffer.set(bytes, offset),
  });
  return buffer;
}

test('1080p is scaled to 720p in either orientation', () => {
  deepEqual(getCompressedSize({ width: 1920, height: 1080 }), { width: 1280, height: 720 });
  deepEqual(getCompressedSize({ width: 1080, height: 1920 }), { width: 720, height: 1280 });
});

test('a small video is not upscaled', () => {
  deepEqual(getCompressedSize({ width: 640, height: 480 }), { width: 640, height: 480 });
});

test('every compressed dimension is even and between 2 and 1280', () => {
  const isValidDimension = (pixels) => pixels % 2 === 0 && pixels >= 2 && pixels <= 1280;
  holds(fc.property(sizes, (size) => Object.values(getCompressedSize(size)).every(isValidDimension)));
});

test('a duration limit ignores fractions of a second', () => {
  equal(exceedsDuration(60_900, 60), false);
  equal(exceedsDuration(61_000, 60), true);
});

test('a duration is formatted as m:ss', () => equal(formatVideoDuration(65_400), '1:05'));

for (const [description, box] of Object.entries({
  'moov/udta': buildBox('moov', buildBox('udta', buildBox('©xyz', COORDINATES))),
  'moov/meta': buildBox('moov', buildBox('mvhd', 'header'), buildBox('meta', buildBox('ilst', COORDINATES))),
  'moov/trak/udta': buildBox('moov', buildBox('trak', buildBox('udta', buildBox('loci', COORDINATES)))),
  'an XMP box': buildBox('uuid', COORDINATES),
})) {
  test(`GPS in ${description} is erased`, () => ok(!stripBuffer(box).includes(COORDINATES)));
}

test('a metadata box becomes a free box of the same size, and samples are unchanged', () => {
  const property = fc.property(fc.uint8Array(), fc.uint8Array(), (metadata, samples) => {
    const expected = [
      buildBox('moov', buildBox('free', Buffer.alloc(metadata.length))),
      buildBox('mdat', samples),
    ];
    deepEqual(
      stripBuffer(buildBox('moov', buildBox('udta', metadata)), buildBox('mdat', samples)),
      Buffer.concat(expected),
    );
  });
  holds(property);
});

test('metadata after a box with a 64-bit size is erased', () => {
  const largeBox = buildBox('mdat', Buffer.alloc(8), 'samples');
  largeBox.writeUInt32BE(1);
  largeBox.writeBigUInt64BE(BigInt(largeBox.length), 8);
  ok(!stripBuffer(largeBox, buildBox('udta', COORDINATES)).includes(COORDINATES));
});

test('a truncated file is rejected', () => {
  throws(() => stripBuffer(buildBox('moov', buildBox('udta', COORDINATES)).subarray(0, 20)), /invalid size/);
});
