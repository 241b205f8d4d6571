import { ALERT_BODY_MAX, ALERT_TITLE_MAX } from '@porchlight/core/alerts';
import { canSee, readersOf, widens } from '@porchlight/core/audience';
import { areQuotesOutdated, summarizePost } from '@porchlight/core/postActivity';
import { queryAlertsByKind } from '@porchlight/core/queries/alerts';
import { activeMembers } from '@porchlight/core/queries/family';
import { commentsOn } from '@porchlight/core/queries/wall';
import { excerpt } from '@porchlight/core/text';
import { runAll } from '../lib/runAll.js';
import { getAlertPath, listAlertsBySource, notifyMembers } from '../models/alerts.js';

const RECENT_COMMENTS_MAX = 100;

// Keyed by the collection of the alert's source. `action` completes the title after the actor's name.
const TEXT_BUILDERS = {
  posts: (post) => ({
    action: post.kind === 'spark' ? 'shared a Spark' : 'shared a post',
    body: summarizePost(post),
  }),
  comments: (post, comment) => ({ action: `commented on “${summarizePost(post, 40)}”`, body: comment.text }),
  reactions: (post, reaction) => ({
    action: `reacted ${reaction.emoji} to your post`,
    body: summarizePost(post),
  }),
};

/** Returns `{title, body}` for `source`, which is `post` itself or a comment or reaction on it. */
function buildAlertText({ actor, post, source, sourcePath }) {
  const { action, body } = TEXT_BUILDERS[sourcePath.split('/').at(-2)](post, source);
  return {
    title: excerpt(`${actor.displayName} ${action}`, ALERT_TITLE_MAX),
    body: excerpt(body, ALERT_BODY_MAX),
  };
}

/** Rewrites an alert from its current source. Deletes it if the source is gone or its recipient cannot see the post. */
const refreshAlert = ({ db, family }, { memberId, id }) =>
  db.runTransaction(async (tx) => {
    const alertPath = getAlertPath(memberId, id);
    // Read again, because a newer comment or reaction can take over the inbox row.
    const alert = await family.get(alertPath, tx);
    if (!alert) return;
    const { actorId, sourcePath, sourcePaths } = alert;
    const [postPath] = sourcePaths;
    const paths = [`members/${memberId}`, `members/${actorId}`, postPath, sourcePath];
    const [recipient, actor, post, source] = await family.getAll(paths);
    if (!actor || !source || !canSee(post, recipient)) {
      tx.delete(family.ref(alertPath));
      return;
    }
    const text = buildAlertText({ actor, post, source, sourcePath });
    if (text.title !== alert.title || text.body !== alert.body) tx.update(family.ref(alertPath), text);
  });

async function refreshAlertsBySource(ctx, sourcePath) {
  await runAll(await listAlertsBySource(ctx, sourcePath), (alert) => refreshAlert(ctx, alert));
}

/** Alerts those of `candidates` who can see `post` to `source`, the document at `event.sourcePath`. */
async function notifyReaders(ctx, candidates, { post, source, ...event }) {
  const { actorId, sourcePath } = event;
  const actor = await ctx.family.get(`members/${actorId}`);
  if (!actor) return;
  const notifiedIds = await notifyMembers(ctx, {
    ...event,
    ...buildAlertText({ actor, post, source, sourcePath }),
    id: sourcePath,
    kind: 'wall',
    recipientIds: readersOf(post, candidates).map(({ id }) => id),
    link: `/post/${post.id}`,
  });
  if (notifiedIds.length === 0) return;

  // The trigger of a concurrent edit, narrowing or deletion may have run before these alerts were stored.
  const [currentPost, currentSource] = await ctx.family.getAll([`posts/${post.id}`, sourcePath]);
  const hasSourceChanged = !currentSource || currentSource.text !== source.text;
  if (hasSourceChanged || areQuotesOutdated(post, currentPost)) await refreshAlertsBySource(ctx, sourcePath);
}

async function handlePostChange(ctx, { before, after, params: { postId } }) {
  const sourcePath = `posts/${postId}`;
  if (before && areQuotesOutdated(before, after)) await refreshAlertsBySource(ctx, sourcePath);
  const hasNewReaders = after && (!before || widens(before.audienceKey, after.audienceKey));
  if (!hasNewReaders) return;
  const post = await ctx.family.get(sourcePath);
  if (!post) return;
  const members = await ctx.family.list(activeMembers());
  const candidates = members.filter((member) => !canSee(before, member));
  await notifyReaders(ctx, candidates, { post, source: post, sourcePath, actorId: post.authorId });
}

async function handleCommentChange(ctx, { before, params: { postId, commentId } }) {
  const sourcePath = `posts/${postId}/comments/${commentId}`;
  const [post, comment] = await ctx.family.getAll([`posts/${postId}`, sourcePath]);
  if (before || !post || !comment) return refreshAlertsBySource(ctx, sourcePath);

  const recentComments = await ctx.family.list({ ...commentsOn(postId), limit: RECENT_COMMENTS_MAX });
  const earlierComments = recentComments.filter(({ createdAt }) => createdAt <= comment.createdAt);
  const participantPaths = new Set([post, ...earlierComments].map(({ authorId }) => `members/${authorId}`));
  return notifyReaders(ctx, await ctx.family.getAll([...participantPaths]), {
    post,
    source: comment,
    sourcePath,
    groupKey: `posts/${postId}/comments`,
    actorId: comment.authorId,
    occurredAt: comment.createdAt,
    hasLaterEvent: earlierComments.length < recentComments.length,
  });
}

async function handleReactionChange(ctx, { before, params: { postId, memberId } }) {
  const sourcePath = `posts/${postId}/reactions/${memberId}`;
  const [post, reaction] = await ctx.family.getAll([`posts/${postId}`, sourcePath]);
  if (before || !post || !reaction) return refreshAlertsBySource(ctx, sourcePath);

  return notifyReaders(ctx, [await ctx.family.get(`members/${post.authorId}`)], {
    post,
    source: reaction,
    sourcePath,
    groupKey: `posts/${postId}/reactions`,
    actorId: memberId,
  });
}

async function handleHouseholdChange(ctx, { before, after, params: { memberId } }) {
  if (!before?.householdId || before.householdId === after?.householdId) return;
  await runAll(await ctx.family.list(queryAlertsByKind(memberId, 'wall')), (alert) =>
    refreshAlert(ctx, alert),
  );
}

export default [
  { document: 'posts/{postId}', run: handlePostChange },
  { document: 'posts/{postId}/comments/{commentId}', run: handleCommentChange },
  { document: 'posts/{postId}/reactions/{memberId}', run: handleReactionChange },
  { document: 'members/{memberId}', run: handleHouseholdChange },
];
