export const grantAskConsent = (person) => person.act('ask.setConsent', { hasConsented: true });

/** Asks `question` as `person`, in a new conversation unless `conversationId` is given. Returns the answer. */
export function askQuestionAs(
  person,
  question,
  { answerId = person.newId(), conversationId = answerId, ...options } = {},
) {
  return person.act('ask.sendQuestion', { answerId, conversationId, question }, options);
}

/** Returns the input of `story.saveDraft` or `story.publish`. */
export const buildDraftInput = (storyId, fields) => ({
  storyId,
  title: '',
  text: '',
  editedAt: Date.now(),
  baseEditedAt: 0,
  branchId: 'first-device',
  ...fields,
});

/** Starts a story by `author` about `personId` and returns its id. */
export async function requestStoryAs(author, personId) {
  const { storyId } = await author.act('story.requestConsent', { personId });
  return storyId;
}

export const answerConsentAs = (consenter, storyId, status) =>
  consenter.act('story.answerConsent', { storyId, status });

/** Requests consent, grants it as `consenter` and publishes `{title, text}`. Returns the story's id. */
export async function publishStoryAs(author, { personId, consenter, ...fields }) {
  const storyId = await requestStoryAs(author, personId);
  await answerConsentAs(consenter, storyId, 'granted');
  await author.act('story.publish', buildDraftInput(storyId, fields));
  return storyId;
}
