import { FieldValue } from 'firebase-admin/firestore';
import { mediaDue } from '@porchlight/core/queries/media';
import { describeHolder } from '../models/holders/index.js';
import { deleteObjects, removeMedia } from '../models/media.js';

async function settle(ctx, media) {
  const record = ctx.family.ref(`media/${media.id}`);
  if (media.status === 'removed') {
    await deleteObjects(ctx, media);
    await record.delete();
  } else if (media.status === 'stored' && (await describeHolder(media.holder).uses(ctx, media))) {
    await record.update({ dueAt: FieldValue.delete() });
  } else {
    await removeMedia(ctx, media.id);
  }
}

export default {
  abandonedUploads: {
    due: mediaDue,
    async run(ctx, due) {
      for (const media of due) await settle(ctx, media);
    },
  },
};
