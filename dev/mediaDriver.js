import { audienceKeyFor } from '@porchlight/core/audience';
import { serverContext, uploadAs } from './driver.js';

/** Writes a document with an audience, and its receipt, as the app would for `person`. */
async function writeWithReceipt(person, { id, path }, { audience, createdAt, ...fields }) {
  const { db, family } = serverContext({ familyId: person.familyId });
  const audienceKey = audienceKeyFor(audience, await family.get(`members/${person.uid}`));
  await db
    .batch()
    .set(family.ref(`members/${person.uid}/receipts/${id}`), { at: new Date(createdAt) })
    .set(family.ref(path), {
      ...fields,
      authorId: person.uid,
      audience,
      audienceKey,
      createdAt: new Date(createdAt),
    })
    .commit();
}

/** Creates an empty album and returns its `{id, path}`. Add items with `uploadAs(person, path, content)`. */
export async function createAlbumAs(
  person,
  { title = 'Holidays', audience = 'everyone', createdAt = Date.now() } = {},
) {
  const id = person.newId();
  const album = { id, path: `albums/${id}` };
  await writeWithReceipt(person, album, { title, audience, createdAt, coverId: null });
  return album;
}

/** Uploads the buffers `video` and `poster`, creates a Spark and returns its `{id, path}`. */
export async function createSparkAs(
  person,
  { video, poster, text = '', audience = 'everyone', createdAt = Date.now() },
) {
  const id = person.newId();
  const spark = { id, path: `posts/${id}` };
  const mediaId = await uploadAs(person, spark.path, video, { type: 'video', thumb: poster });
  await writeWithReceipt(person, spark, { kind: 'spark', text, mediaIds: [mediaId], audience, createdAt });
  return spark;
}
