import { makeZip, predictLength } from 'client-zip';
import { getMediaEntryName, selectArchiveMedia } from '@porchlight/core/account';
import { queryMediaByOwner } from '@porchlight/core/queries/account';
import { openObjectStream, writeObjectStream } from '../../lib/objects.js';
import { runAll } from '../../lib/runAll.js';
import { objectKey } from '../media.js';
import { listMatches } from './documents.js';
import { buildDocumentFiles } from './exportDocuments.js';

/** Returns `[{id, key, name, bytes, uploadedAt}]` for the stored media of `memberId`, ordered by id. */
async function listMediaFiles(ctx, memberId) {
  const records = await listMatches(ctx, queryMediaByOwner(memberId));
  const storedRecords = records.filter(({ status }) => status === 'stored');
  return runAll(storedRecords, async (media) => {
    // The original name of a generic file is stored only on its message.
    const message = media.type === 'file' ? await ctx.family.get(media.holder) : null;
    return {
      id: media.id,
      key: objectKey(ctx.family, media.holder, media.id),
      name: getMediaEntryName(media, message?.media?.name),
      bytes: media.bytes,
      uploadedAt: media.uploadedAt,
    };
  });
}

function buildMissingFileList(missingFiles) {
  const lines = ['These files could not be found:', ...missingFiles.map(({ name }) => name)];
  return { name: 'missing-files.txt', content: Buffer.from(lines.join('\n')) };
}

// The zip stream pulls one entry at a time, so at most one object is open.
async function* generateEntries(ctx, documentFiles, mediaFiles) {
  for (const { name, content } of documentFiles) yield { name, input: content, lastModified: ctx.now };
  for (const { name, key, uploadedAt } of mediaFiles) {
    yield { name, input: await openObjectStream(ctx, key), lastModified: uploadedAt };
  }
}

/** Streams a zip of the files into the object store at `key`, and returns its length in bytes. */
async function writeZip(ctx, key, documentFiles, mediaFiles) {
  const entrySizes = [
    ...documentFiles.map(({ name, content }) => ({ name, size: content.length })),
    ...mediaFiles.map(({ name, bytes }) => ({ name, size: bytes })),
  ];
  const bytes = Number(predictLength(entrySizes));
  // An interrupted attempt may have stored this key, and the store refuses to overwrite.
  await ctx.services.objects.remove(key);
  const stream = makeZip(generateEntries(ctx, documentFiles, mediaFiles));
  await writeObjectStream(ctx, key, stream, { bytes, contentType: 'application/zip' });
  return bytes;
}

/**
 * Stores at `key` an archive of the member's media whose ids follow `cursor`. The first archive (`cursor` null) also
 * holds the documents. Returns `{bytes, nextCursor}`, where `nextCursor` is null after the last archive.
 */
export async function writeArchive(ctx, { memberId, key, cursor }) {
  const allFiles = await listMediaFiles(ctx, memberId);
  const remainingFiles = allFiles.filter(({ id }) => cursor === null || id > cursor);
  const selectedFiles = selectArchiveMedia(remainingFiles);
  const storedSizes = await runAll(selectedFiles, (file) => ctx.services.objects.sizeOf(file.key));
  const { available = [], missing = [] } = Object.groupBy(selectedFiles, (file, index) =>
    storedSizes[index] === file.bytes ? 'available' : 'missing',
  );

  const entryNamesByMediaId = new Map(allFiles.map(({ id, name }) => [id, name]));
  const documentFiles = cursor === null ? await buildDocumentFiles(ctx, memberId, entryNamesByMediaId) : [];
  if (missing.length > 0) documentFiles.push(buildMissingFileList(missing));

  const bytes = await writeZip(ctx, key, documentFiles, available);
  const hasMore = selectedFiles.length < remainingFiles.length;
  return { bytes, nextCursor: hasMore ? selectedFiles.at(-1).id : null };
}
