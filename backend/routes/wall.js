import * as z from 'zod';
import { AUDIENCES } from '@porchlight/core/audience';
import { idField, textField } from '@porchlight/core/fields';
import { commentByAnother } from '@porchlight/core/queries/wall';
import { refuseUnless } from '@porchlight/core/refusal';
import { POST_TEXT_MAX } from '@porchlight/core/wall';
import { changeAudience, deleteWithReceipt, getVisibleDocument } from '../models/audienceDocuments.js';

// An author writes, edits and deletes directly, under the rules. These actions do what the rules cannot allow.

export default {
  'post.setAudience': {
    access: 'member',
    input: z.object({ postId: idField, audience: z.enum(AUDIENCES) }),
    run: (ctx, { postId, audience }) => changeAudience(ctx, `posts/${postId}`, audience, commentByAnother),
  },

  'post.editAsAdmin': {
    access: 'admin',
    input: z.object({ postId: idField, text: textField(POST_TEXT_MAX) }),
    run: (ctx, { postId, text }) =>
      ctx.db.runTransaction(async (tx) => {
        const post = await getVisibleDocument(ctx, `posts/${postId}`, tx);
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
    run: (ctx, { postId }) => deleteWithReceipt(ctx, `posts/${postId}`),
  },

  'comment.removeAsAdmin': {
    access: 'admin',
    input: z.object({ postId: idField, commentId: idField }),
    async run(ctx, { postId, commentId }) {
      await getVisibleDocument(ctx, `posts/${postId}`);
      await ctx.family.ref(`posts/${postId}/comments/${commentId}`).delete();
    },
  },
};
