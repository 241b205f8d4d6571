export const queryStory = (storyId) => ({ doc: `stories/${storyId}` });

export const queryStoriesByAuthor = (authorId) => ({
  from: 'stories',
  where: [['authorId', '==', authorId]],
  orderBy: [['createdAt', 'desc']],
});

export const queryAuthorStoriesByPerson = (authorId, personId) => ({
  from: 'stories',
  where: [
    ['authorId', '==', authorId],
    ['personId', '==', personId],
  ],
});

export const queryPublishedStoriesByPerson = (personId) => ({
  from: 'stories',
  where: [
    ['personId', '==', personId],
    ['status', '==', 'published'],
  ],
});

export const queryStoryConsent = (storyId) => ({ doc: `storyConsents/${storyId}` });
export const queryStoryConsents = () => ({ from: 'storyConsents' });

export const queryStoryConsentsByConsenter = (consenterId) => ({
  from: 'storyConsents',
  where: [['consenterId', '==', consenterId]],
  orderBy: [['requestedAt', 'desc']],
});

export const queryMergeTarget = (personId) => ({
  from: 'persons',
  where: [['mergedPersonIds', 'array-contains', personId]],
  limit: 1,
});
