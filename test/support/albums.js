import './testStack.js';
import { mediaId } from '@porchlight/core/media';
import { objectsOf } from '../../backend/models/media.js';
import { expectSuccess } from '../../backend/services/settings.js';
import { serverContext } from '../../dev/driver.js';
import { SCENE_NAMES, scene } from '../../dev/sample/pictures.js';
import { seedMany } from '../bench/support/seed.js';

async function putObject(objects, { key, bytes, contentType }, body) {
  const { url, headers } = await objects.signUpload(key, { bytes, contentType, seconds: 60 });
  expectSuccess('object store', await fetch(url, { method: 'PUT', headers, body }));
}

/**
 * Writes `count` photo records of `owner` to `album` in batches, bypassing the upload actions for speed. Only the first
 * `storedCount` get objects in the store.
 */
export async function seedAlbumItems(owner, album, { count, storedCount = count, getTakenAt }) {
  const { family, services } = serverContext({ familyId: owner.familyId });
  const photos = await Promise.all(SCENE_NAMES.slice(0, 5).map((name) => scene(name, 0, 480)));
  const getPhoto = (index) => photos[index % photos.length];
  const records = Array.from({ length: count }, (_, index) => ({
    id: mediaId(owner.newId(), 'image'),
    ownerId: owner.uid,
    holder: album.path,
    albumId: album.id,
    type: 'image',
    contentType: 'image/jpeg',
    status: 'stored',
    bytes: getPhoto(index).length,
    thumbBytes: getPhoto(index).length,
    takenAt: new Date(getTakenAt(index)),
    sortAt: new Date(getTakenAt(index)),
    uploadedAt: new Date(),
  }));

  for (const [index, record] of records.slice(0, storedCount).entries()) {
    await Promise.all(
      objectsOf(family, record).map((object) => putObject(services.objects, object, getPhoto(index))),
    );
  }
  await seedMany(family, count, (index) => {
    const { id, ...fields } = records[index];
    return [`media/${id}`, fields];
  });
  await family.ref(album.path).update({ itemCount: count, coverId: records[0].id });
}
