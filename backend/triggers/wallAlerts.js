import { canSee, readersOf } from '@porchlight/core/audience';
import { isAudienceReduced, summarizePost } from '@porchlight/core/postActivity';
import { queryAlertsByKind } from '@porchlight/core/queries/alerts';
import { activeMembers } from '@porchlight/core/queries/family';
import { commentsOn } from '@porchlight/core/queries/wall';
import { runAll } from '../lib/runAll.js';
import { deleteAlerts, listAlertsBySource, notifyMembers } from '../models/alerts.js';

const RECENT_COMMENTS_MAX = 100;

/** Deletes those of `alerts` whose source no longer exists or whose recipient can no longer see the post. */
async function deleteInaccessibleAlerts(ctx, alerts) {
  const accessFlags = await runAll(alerts, async ({ memberId, sourcePath, sourcePaths: [postPath] }) => {
    const [member, post, source] = await ctx.family.getAll([`members/${memberId}`, postPath, sourcePath]);
    return Boolean(source) && canSee(post, member);
  });
  const inaccessibleAlerts = alerts.filter((_, index) => !accessFlags[index]);
  await deleteAlerts(ctx, inaccessibleAlerts);
}

async function revalidateAlerts(ctx, sourcePath) {
  await deleteInaccessibleAlerts(ctx, await listAlertsBySource(ctx, sourcePath));
}

/** Alerts those of `candidates` who can see `post`. `action` completes the title after the actor's name. */
async function notifyReaders(ctx, post, candidates, { action, ...event }) {
  const actor = await ctx.family.get(`members/${event.actorId}`);
  if (!actor) return;
  const notifiedIds = await notifyMembers(ctx, {
    ...event,
    id: event.sourcePath,
    kind: 'wall',
    recipientIds: readersOf(post, candidates).map(({ id }) => id),
    title: `${actor.displayName} ${action}`,
    link: `/post/${post.id}`,
  });
  // The source can be deleted or narrowed, and its cleanup can finish, while the alerts are being written.
  if (notifiedIds.length > 0) await revalidateAlerts(ctx, event.sourcePath);
}

async function handlePostChange(ctx, { before, after, params: { postId } }) {
  const sourcePath = `posts/${postId}`;
  if (before) {
    if (isAudienceReduced(before, after)) await revalidateAlerts(ctx, sourcePath);
    return;
  }
  const post = await ctx.family.get(sourcePath);
  if (!post) return;
  await notifyReaders(ctx, post, await ctx.family.list(activeMembers()), {
    sourcePath,
    actorId: post.authorId,
    action: post.kind === 'spark' ? 'shared a Spark' : 'shared a post',
    body: summarizePost(post),
  });
}

async function handleCommentChange(ctx, { params: { postId, commentId } }) {
  const sourcePath = `posts/${postId}/comments/${commentId}`;
  const [post, comment] = await ctx.family.getAll([`posts/${postId}`, sourcePath]);
  if (!post || !comment) return revalidateAlerts(ctx, sourcePath);

  const recentComments = await ctx.family.list({ ...commentsOn(postId), limit: RECENT_COMMENTS_MAX });
  const earlierComments = recentComments.filter(({ createdAt }) => createdAt <= comment.createdAt);
  const participantPaths = new Set([post, ...earlierComments].map(({ authorId }) => `members/${authorId}`));
  return notifyReaders(ctx, post, await ctx.family.getAll([...participantPaths]), {
    sourcePath,
    groupKey: `posts/${postId}/comments`,
    actorId: comment.authorId,
    action: `commented on “${summarizePost(post, 40)}”`,
    body: comment.text,
  });
}

async function handleReactionChange(ctx, { params: { postId, memberId } }) {
  const sourcePath = `posts/${postId}/reactions/${memberId}`;
  const [post, reaction] = await ctx.family.getAll([`posts/${postId}`, sourcePath]);
  if (!post || !reaction) return revalidateAlerts(ctx, sourcePath);

  return notifyReaders(ctx, post, [await ctx.family.get(`members/${post.authorId}`)], {
    sourcePath,
    groupKey: `posts/${postId}/reactions`,
    actorId: memberId,
    action: `reacted ${reaction.emoji} to your post`,
    body: summarizePost(post),
  });
}

async function handleHouseholdChange(ctx, { before, after, params: { memberId } }) {
  if (!before?.householdId || before.householdId === after?.householdId) return;
  await deleteInaccessibleAlerts(ctx, await ctx.family.list(queryAlertsByKind(memberId, 'wall')));
}

export default [
  { document: 'posts/{postId}', run: handlePostChange },
  { document: 'posts/{postId}/comments/{commentId}', run: handleCommentChange },
  { document: 'posts/{postId}/reactions/{memberId}', run: handleReactionChange },
  { document: 'members/{memberId}', run: handleHouseholdChange },
];
