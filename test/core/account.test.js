import { equal, match } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { ARCHIVE_FILE_COUNT_MAX, getMediaEntryName, selectArchiveMedia } from '@porchlight/core/account';
import { CONTENT_TYPES, MEDIA_BYTES_MAX } from '@porchlight/core/media';
import { holds } from '../support/property.js';

const PHOTO = {
  id: 'ann_abc.image',
  ownerId: 'ann',
  contentType: 'image/jpeg',
  uploadedAt: Date.UTC(2026, 4, 6),
};
const buildFiles = (count, bytes) => Array.from({ length: count }, () => ({ bytes }));

test('2 GB of media fits in one archive', () => {
  equal(selectArchiveMedia(buildFiles(4, MEDIA_BYTES_MAX)).length, 4);
});

test('an archive ends at the byte limit', () => {
  equal(selectArchiveMedia(buildFiles(6, MEDIA_BYTES_MAX)).length, 5);
});

test('an archive ends at the file count limit', () => {
  equal(selectArchiveMedia(buildFiles(ARCHIVE_FILE_COUNT_MAX + 1, 1)).length, ARCHIVE_FILE_COUNT_MAX);
});

test('an entry name starts with the capture date', () => {
  equal(getMediaEntryName({ ...PHOTO, takenAt: Date.UTC(1962, 0, 2) }), 'media/1962-01-02-abc.jpg');
});

test('an entry name falls back to the upload date', () => {
  equal(getMediaEntryName({ ...PHOTO, takenAt: null }), 'media/2026-05-06-abc.jpg');
});

test('every content type has a file extension', () => {
  for (const contentType of Object.values(CONTENT_TYPES).flat()) {
    match(getMediaEntryName({ ...PHOTO, contentType }), /\.\w{3,4}$/);
  }
});

test('an original file name cannot add a path segment', () => {
  const originalNames = fc.string({ unit: fc.constantFrom('.', '/', '\\', 'a', '\0', 'é') });
  holds(
    fc.property(originalNames, (originalName) =>
      match(getMediaEntryName(PHOTO, originalName), /^media\/2026[^/\\\0]+$/),
    ),
  );
});
