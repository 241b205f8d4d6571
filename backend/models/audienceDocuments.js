import { audienceKeyFor, canSee, widens } from '@porchlight/core/audience';
import { can } from '@porchlight/core/permissions';
import { refuseUnless } from '@porchlight/core/refusal';

// Operations shared by posts and albums, which both have an `authorId` and an `audienceKey`.

/** Returns the document at `path`. Throws `notFound` if it is missing or the caller is outside its audience. */
export async function getVisibleDocument({ family, member }, path, tx) {
  const document = await family.get(path, tx);
  refuseUnless(canSee(document, member), 'notFound');
  return document;
}

/**
 * Sets the audience of the caller's own document at `path`. Widening is refused if `queryContribution(document)`
 * matches anything, since another member added it for the current audience.
 */
export const changeAudience = (ctx, path, audience, queryContribution) =>
  ctx.db.runTransaction(async (tx) => {
    const document = await getVisibleDocument(ctx, path, tx);
    refuseUnless(document.authorId === ctx.uid, 'notAllowed');
    const audienceKey = audienceKeyFor(audience, ctx.member);
    refuseUnless(audienceKey, 'noHousehold');
    const fields = { audience, audienceKey };
    if (widens(document.audienceKey, audienceKey)) {
      refuseUnless(can(ctx.member, 'post'), 'withheld', { permission: 'post' });
      refuseUnless((await ctx.family.list(queryContribution(document), tx)).length === 0, 'cannotWiden');
      fields.widenedAt = new Date(ctx.now);
      fields.previousSharedAt = new Date(document.widenedAt ?? document.createdAt);
      fields.widenedFromKey = document.audienceKey;
    }
    tx.update(ctx.family.ref(path), fields);
  });

/** Deletes the visible document at `path`. The receipt prevents reusing its id before its children are cleaned up. */
export const deleteWithReceipt = (ctx, path) =>
  ctx.db.runTransaction(async (tx) => {
    const { id, authorId } = await getVisibleDocument(ctx, path, tx);
    tx.set(ctx.family.ref(`members/${authorId}/receipts/${id}`), { at: new Date(ctx.now) });
    tx.delete(ctx.family.ref(path));
  });
