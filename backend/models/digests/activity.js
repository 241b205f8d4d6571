import { queryAlertsHeldForDigest } from '@porchlight/core/queries/alerts';
import {
  queryEventsSince,
  queryMembersSince,
  queryPostResponsesSince,
  queryPostsSince,
  queryPostsWidenedSince,
  queryTasksSince,
} from '@porchlight/core/queries/digests';
import { listActiveChannels } from '../unreadCounts.js';

/** Returns a map by id of `documents` and of the existing documents in `collection` named by `requiredIds`. */
async function loadMissingDocuments({ family }, collection, documents, requiredIds) {
  const missingIds = new Set(requiredIds).difference(new Set(documents.map(({ id }) => id)));
  const loaded = await family.getAll([...missingIds].map((id) => `${collection}/${id}`));
  return new Map([...documents, ...loaded.filter(Boolean)].map((document) => [document.id, document]));
}

/** Reads the family's activity after `sinceMs` once, for every audience. Callers filter it per member. */
export async function loadFamilyActivity(ctx, { sinceMs, untilMs }) {
  const { family } = ctx;
  const [createdPosts, widenedPosts, responses, events, tasks, newMembers, heldAlerts, channels] =
    await Promise.all([
      family.list(queryPostsSince(sinceMs)),
      family.list(queryPostsWidenedSince(sinceMs)),
      family.list(queryPostResponsesSince(sinceMs)),
      family.list(queryEventsSince(sinceMs)),
      family.list(queryTasksSince(sinceMs)),
      family.list(queryMembersSince(sinceMs)),
      family.list(queryAlertsHeldForDigest(family.id, sinceMs, untilMs)),
      listActiveChannels(ctx, sinceMs),
    ]);
  const newPosts = [...createdPosts, ...widenedPosts];
  const postIds = responses.map(({ postId }) => postId);
  const actorIds = [...newPosts.map(({ authorId }) => authorId), ...responses.map(({ actorId }) => actorId)];
  const [postsById, membersById] = await Promise.all([
    loadMissingDocuments(ctx, 'posts', newPosts, postIds),
    loadMissingDocuments(ctx, 'members', newMembers, actorIds),
  ]);
  return { postsById, responses, events, tasks, membersById, heldAlerts, channels };
}
