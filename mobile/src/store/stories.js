import { t } from '../i18n';
import { act, send } from './act';

export const requestStoryConsent = (personId) => act('story.requestConsent', { personId });
export const answerStoryConsent = (storyId, status) => act('story.answerConsent', { storyId, status });
export const fetchSuggestion = (storyId, kind, text) => act('story.suggest', { storyId, kind, text });
export const dismissStoryConflict = (storyId) => act('story.dismissConflict', { storyId });
export const publishStory = (storyId, draft) => act('story.publish', { storyId, ...draft });
export const unpublishStory = (storyId) => act('story.unpublish', { storyId });
export const deleteStory = (storyId) => act('story.delete', { storyId });

export function saveStoryDraft(storyId, draft) {
  const path = `stories/${storyId}`;
  return send({
    lane: path,
    slot: path,
    about: { what: t('story.unsentDraft'), text: draft.text },
    action: { name: 'story.saveDraft', input: { storyId, ...draft } },
  });
}
