import { queryStoriesByAuthor, queryStoryConsents } from '@porchlight/core/queries/stories';
import { UNPUBLISHED_FIELDS } from './consentState.js';

/**
 * Idempotent. Deletes the stories and requests of the deleted member `memberId`, and the consents that they gave for
 * themselves, which unpublishes the stories about them. Refusals of their requests stay in force.
 */
export function purgeStoriesByMember({ db, family }, memberId) {
  return db.runTransaction(async (tx) => {
    const consents = await family.list(queryStoryConsents(), tx);
    const ownStories = await family.list(queryStoriesByAuthor(memberId), tx);
    const ownRequests = consents.filter(
      ({ authorId, status }) => authorId === memberId && status !== 'declined',
    );
    const subjectConsents = consents.filter(({ subjectMemberId }) => subjectMemberId === memberId);
    const subjectStoryPaths = subjectConsents.map(({ id }) => `stories/${id}`);
    const subjectStories = await family.getAll(subjectStoryPaths, tx);

    for (const story of subjectStories) {
      if (!story || story.authorId === memberId) continue;
      tx.update(family.ref(`stories/${story.id}`), { ...UNPUBLISHED_FIELDS, consentStatus: 'declined' });
    }
    for (const { id } of ownStories) tx.delete(family.ref(`stories/${id}`));
    for (const { id } of new Set([...ownRequests, ...subjectConsents]))
      tx.delete(family.ref(`storyConsents/${id}`));
  });
}
