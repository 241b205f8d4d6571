import { mediaHeldBy } from '@porchlight/core/queries/media';
import personHolder from '../holders/person.js';
import { removeMedia } from '../media.js';

export async function removePhotoIfUnused(ctx, photoId) {
  const media = await ctx.family.get(`media/${photoId}`);
  if (media && !(await personHolder.uses(ctx, media))) await removeMedia(ctx, photoId);
}

/** After `mergePersons`: makes `targetId` the holder of the photo that it took, and removes the source's others. */
export async function transferMergedPhoto(ctx, { sourceId, targetId }) {
  const { family } = ctx;
  const target = await family.get(`persons/${targetId}`);
  for (const { id } of await family.list(mediaHeldBy(`persons/${sourceId}`))) {
    if (id === target?.photoId) await family.ref(`media/${id}`).update({ holder: `persons/${targetId}` });
    else await removeMedia(ctx, id);
  }
}
