import { queryMemberSettings } from '@porchlight/core/queries/settings';
import { refuseUnless } from '@porchlight/core/refusal';
import { logFailure } from '../utils/log';
import { act, asMe, send } from './act';
import { selectFamilyId, selectOnline } from './slices/session';
import { treeEditRemoved, treeEditSaved } from './slices/treeEdits';

const RETRYABLE_REASONS = ['offline', 'unreachable', 'serverError', 'tooFast'];

/** Runs an undoable action and pushes it on the undo stack. `input` includes its `editId`. */
export const saveTreeEdit = (actionName, input, description) => async (dispatch) => {
  const result = await dispatch(act(actionName, input));
  dispatch(treeEditSaved({ editId: input.editId, description }));
  return result;
};

/** An edit that can never be undone also leaves the stack, so that it does not block earlier ones. */
export const undoTreeEdit = (editId) => async (dispatch) => {
  try {
    await dispatch(act('tree.undo', { editId }));
    dispatch(treeEditRemoved(editId));
  } catch (error) {
    if (!RETRYABLE_REASONS.includes(error.reason)) dispatch(treeEditRemoved(editId));
    throw error;
  }
};

export const uploadPersonPhoto =
  (personId, attachment) =>
  async (_dispatch, getState, { mediaStore, pictures }) => {
    refuseUnless(selectOnline(getState()), 'offline');
    await mediaStore.upload(attachment, {
      familyId: selectFamilyId(getState()),
      holder: `persons/${personId}`,
    });
    await pictures.adopt(attachment).catch(logFailure('Caching an uploaded photo'));
  };

export const saveTreeViewport = asMe((me, { anchorId, x, y, zoom, sideParentId }) => {
  const { doc: path } = queryMemberSettings(me.id, 'tree');
  return send({ lane: path, slot: path, writes: [{ path, set: { anchorId, x, y, zoom, sideParentId } }] });
});

export const addSelfToTree = () => act('tree.addSelf', {});
export const claimPerson = (personId) => act('tree.claim', { personId });
export const cancelClaim = () => act('tree.cancelClaim', {});
export const answerClaim = ({ memberId, personId }, isApproved) =>
  act('tree.answerClaim', { memberId, personId, isApproved });
export const unlinkMember = (personId) => act('tree.unlinkMember', { personId });
