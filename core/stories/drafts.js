// A draft is `{title, text, editedAt, baseEditedAt, branchId}`. A branch is one device's run of edits, starting
// from the stored version whose `editedAt` is `baseEditedAt`.

export const EMPTY_DRAFT = { title: '', text: '', editedAt: 0, baseEditedAt: 0, branchId: null };

/** Returns `text` unchanged, followed by `addition` as a new paragraph. */
export const appendParagraph = (text, addition) => (text ? `${text}\n\n${addition}` : addition);

/** Returns the later of `localDraft` and the draft stored in `story`. */
export function getLatestDraft(story, localDraft) {
  const { title, text, editedAt, baseEditedAt, branchId } =
    localDraft.editedAt > story.editedAt ? localDraft : story;
  return { title, text, editedAt, baseEditedAt, branchId };
}

/** Returns the local draft after `fields` change. It starts branch `newBranchId` if `story` holds a later version. */
export function editDraft(story, localDraft, fields, { nowMs, newBranchId }) {
  const latestDraft = getLatestDraft(story, localDraft);
  const isOnOwnBranch = localDraft.branchId !== null && localDraft.editedAt >= story.editedAt;
  return {
    ...latestDraft,
    ...fields,
    ...(!isOnOwnBranch && { branchId: newBranchId, baseEditedAt: story.editedAt }),
    // Increases even if this device's clock is behind.
    editedAt: Math.max(nowMs, latestDraft.editedAt + 1),
  };
}

/** Returns true if `draft` was written without seeing the version stored in `story`. */
export const isConcurrentEdit = (story, draft) =>
  draft.branchId !== story.branchId && draft.baseEditedAt !== story.editedAt;

/**
 * Returns the fields of `story` to update for `draft`, or null if there are none. The later version wins. After
 * concurrent edits, the other version's text is kept in `conflictText`.
 */
export function mergeDraft(story, draft) {
  const isLater = draft.editedAt > story.editedAt;
  const fields = isLater ? draft : null;
  const [keptText, replacedText] = isLater ? [draft.text, story.text] : [story.text, draft.text];
  const isPreserved = keptText.includes(replacedText) || story.conflictText.includes(replacedText);
  if (isPreserved || !isConcurrentEdit(story, draft)) return fields;
  return { ...fields, conflictText: appendParagraph(story.conflictText, replacedText) };
}
