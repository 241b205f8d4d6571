import * as z from 'zod';
import { AUDIENCES, audienceKeyFor, canSee, widens } from '@porchlight/core/audience';
import { idField, textField } from '@porchlight/core/fields';
import { can } from '@porchlight/core/permissions';
import { commentByAnother } from '@porchlight/core/queries/wall';
import { refuseUnless } from '@porchlight/core/refusal';
import { POST_TEXT_MAX } from '@porchlight/core/wall';

// An author writes, edits and deletes directly, under the rules. These actions do what the rules cannot allow.

async function visiblePost({ family, member }, postId, tx) {
  const post = await family.get(`posts/${postId}`, tx);
  refuseUnless(canSee(post, member), 'notFound');
  return post;
}

export default {
  'post.setAudience': {
    access: 'member',
    input: z.object({ postId: idField, audience: z.enum(AUDIENCES) }),
    run: (ctx, { postId, audience }) =>
      ctx.db.runTransaction(async (tx) => {
        const post = await visiblePost(ctx, postId, tx);
        refuseUnless(post.authorId === ctx.uid, 'notAllowed');
        const audienceKey = audienceKeyFor(audience, ctx.member);
        refuseUnless(audienceKey, 'noHousehold');
        if (widens(post.audienceKey, audienceKey)) {
          refuseUnless(can(ctx.member, 'post'), 'withheld', { permission: 'post' });
          refuseUnless((await ctx.family.list(commentByAnother(post), tx)).length === 0, 'cannotWiden');
        }
        tx.update(ctx.family.ref(`posts/${postId}`), { audience, audienceKey });
      }),
  },

  'post.editAsAdmin': {
    access: 'admin',
    input: z.object({ postId: idField, text: textField(POST_TEXT_MAX) }),
    run: (ctx, { postId, text }) =>
      ctx.db.runTransaction(async (tx) => {
        const post = await visiblePost(ctx, postId, tx);
        refuseUnless(text || post.mediaIds.length > 0, 'required');
        tx.update(ctx.family.ref(`posts/${postId}`), {
          text,
          editedAt: new Date(ctx.now),
          editedBy: ctx.uid,
        });
      }),
  },

  'post.removeAsAdmin': {
    access: 'admin',
    input: z.object({ postId: idField }),
    run: (ctx, { postId }) =>
      ctx.db.runTransaction(async (tx) => {
        const { authorId } = await visiblePost(ctx, postId, tx);
        // The receipt keeps the id from being used again, over comments that are not yet cleared.
        tx.set(ctx.family.ref(`members/${authorId}/receipts/${postId}`), { at: new Date(ctx.now) });
        tx.delete(ctx.family.ref(`posts/${postId}`));
      }),
  },

  'comment.removeAsAdmin': {
    access: 'admin',
    input: z.object({ postId: idField, commentId: idField }),
    async run(ctx, { postId, commentId }) {
      await visiblePost(ctx, postId);
      await ctx.family.ref(`posts/${postId}/comments/${commentId}`).delete();
    },
  },
};
