import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { EMPTY_DRAFT, appendParagraph, editDraft, getLatestDraft } from '@porchlight/core/stories/drafts';
import { STORY_TEXT_MAX, STORY_TITLE_MAX } from '@porchlight/core/stories/limits';
import { deleteStory, saveStoryDraft } from '../store/stories';
import { newId } from '../utils/ids';
import useDraft from './useDraft';
import useThunk from './useThunk';

const SAVE_DEBOUNCE_MS = 1000;

/**
 * The author's draft of `story`. Each change is stored on the device at once, and goes to the outbox after
 * SAVE_DEBOUNCE_MS or on unmount. `isSynced` is true when the server has the latest change.
 */
export default function useStoryDraft(story) {
  const dispatch = useDispatch();
  const { draft: localDraft, change, clear } = useDraft(`story-${story.id}`, EMPTY_DRAFT);
  const saveTask = useThunk(saveStoryDraft);
  const isDeletingRef = useRef(false);

  const draft = getLatestDraft(story, localDraft);
  const isSynced = draft.editedAt === story.editedAt;
  const isEditable = story.status === 'draft' && story.consentStatus !== 'declined';
  const isWithinLimits = draft.title.length <= STORY_TITLE_MAX && draft.text.length <= STORY_TEXT_MAX;
  const shouldSave = !isSynced && isEditable && isWithinLimits;

  const saveIfNeeded = useEffectEvent(() => {
    if (shouldSave && !isDeletingRef.current) saveTask.run(story.id, draft);
  });
  useEffect(() => {
    const timer = setTimeout(() => saveIfNeeded(), SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draft.editedAt, isEditable]);
  useEffect(() => () => saveIfNeeded(), []);

  const updateDraft = (fields) =>
    change((current) =>
      editDraft(story, current, fields, { nowMs: Date.now(), newBranchId: newId(story.authorId) }),
    );

  async function deleteDraft() {
    isDeletingRef.current = true;
    try {
      await dispatch(deleteStory(story.id));
    } catch (error) {
      isDeletingRef.current = false;
      throw error;
    }
    await clear();
  }

  return {
    draft,
    isSynced,
    isEditable,
    updateDraft,
    appendText: (addition) => updateDraft({ text: appendParagraph(draft.text, addition) }),
    deleteDraft,
  };
}
