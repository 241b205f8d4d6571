import {
  queryAuthorStoriesByPerson,
  queryPublishedStoriesByPerson,
  queryStoriesByAuthor,
  queryStory,
  queryStoryConsent,
  queryStoryConsentsByConsenter,
} from '@porchlight/core/queries/stories';
import useBlockedIds from './useBlockedIds';
import { useMe } from './useFamily';
import useLive from './useLive';

const PAGE_OPTIONS = { pageSize: 20 };

export const useStory = (storyId) => useLive(queryStory(storyId));
export const useStoryConsent = (storyId) => useLive(queryStoryConsent(storyId));
export const useOwnStories = () => useLive(queryStoriesByAuthor(useMe().id), PAGE_OPTIONS);
export const useOwnStoryConsents = () => useLive(queryStoryConsentsByConsenter(useMe().id), PAGE_OPTIONS);

/** Returns the published stories about `personId`, newest first, and the member's own story in any status. */
export function usePersonStories(personId) {
  const blockedIds = useBlockedIds();
  const ownStory = useLive(queryAuthorStoriesByPerson(useMe().id, personId)).doc;
  const publishedStories = useLive(queryPublishedStoriesByPerson(personId))
    .docs.filter(({ authorId }) => !blockedIds.includes(authorId))
    .sort((a, b) => b.publishedAt - a.publishedAt);
  return { ownStory, publishedStories };
}
