import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { commentsOn } from '@porchlight/core/queries/wall';
import { removeMediaHeldBy } from '../models/media.js';

// Each of these copies what is true now, not what its event says, so a late or repeated run does no harm.

const updatePost = ({ db, family }, postId, readChange) =>
  db.runTransaction(async (tx) => {
    if (await family.get(`posts/${postId}`, tx))
      tx.update(family.ref(`posts/${postId}`), ...(await readChange(tx)));
  });

export default [
  {
    document: 'posts/{postId}',
    async run(ctx, { after, params: { postId } }) {
      if (after) return;
      await ctx.db.recursiveDelete(ctx.family.ref(`posts/${postId}`));
      await removeMediaHeldBy(ctx, `posts/${postId}`);
    },
  },
  {
    document: 'posts/{postId}/comments/{commentId}',
    run: (ctx, { params: { postId } }) =>
      updatePost(ctx, postId, async (tx) => ['commentCount', await ctx.family.count(commentsOn(postId), tx)]),
  },
  {
    // The post carries everyone's reaction, so the Wall needs no second read to show them.
    document: 'posts/{postId}/reactions/{memberId}',
    run: (ctx, { params: { postId, memberId } }) =>
      updatePost(ctx, postId, async (tx) => {
        const reaction = await ctx.family.get(`posts/${postId}/reactions/${memberId}`, tx);
        return [new FieldPath('reactions', memberId), reaction?.emoji ?? FieldValue.delete()];
      }),
  },
];
