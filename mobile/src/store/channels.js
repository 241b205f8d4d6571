import { getDirectChannelId, getReadMarkPath } from '@porchlight/core/chat';
import { queryChannelsByMember } from '@porchlight/core/queries/chat';
import { queryMemberSettings } from '@porchlight/core/queries/settings';
import { timeAt } from '@porchlight/core/stored';
import { SECOND } from '@porchlight/core/time';
import { act, asMe, send } from './act';
import { feedKey } from './feeds';
import { selectMe } from './slices/session';

const CHANNEL_SYNC_TIMEOUT_MS = 10 * SECOND;

// The tab badge keeps this feed open for as long as a member is signed in.
function selectHasChannel(state, channelId) {
  const feed = state.live[feedKey(queryChannelsByMember(selectMe(state)?.id))];
  return Boolean(feed?.docs.some((channel) => channel.id === channelId));
}

/** Resolves when the channel feed contains `channelId`, or after CHANNEL_SYNC_TIMEOUT_MS. */
function waitForChannel(store, channelId) {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, CHANNEL_SYNC_TIMEOUT_MS);
    const unsubscribe = store.subscribe(checkFeed);
    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
    function checkFeed() {
      if (selectHasChannel(store.getState(), channelId)) stopWaiting();
    }
    checkFeed();
  });
}

// An action's response can arrive before the listener's snapshot, and the thread would then open as unavailable.
const createChannel =
  (actionName, input) =>
  async (dispatch, _getState, { store }) => {
    const { channelId } = await dispatch(act(actionName, input));
    await waitForChannel(store, channelId);
    return channelId;
  };

/** Resolves to the id of the new group. */
export const createGroup = ({ name, memberIds }) => createChannel('channel.createGroup', { name, memberIds });

/** Resolves to the id of the direct channel with `memberId`. Needs a connection only if it does not exist yet. */
export const openDirectChannel = asMe((me, memberId) => (dispatch, getState) => {
  const channelId = getDirectChannelId(me.id, memberId);
  if (selectHasChannel(getState(), channelId)) return channelId;
  return dispatch(createChannel('channel.openDirect', { memberId }));
});

export const renameGroup = (channelId, name) => act('channel.rename', { channelId, name });
export const addGroupMembers = (channelId, memberIds) => act('channel.addMembers', { channelId, memberIds });
export const removeGroupMember = (channelId, memberId) =>
  act('channel.removeMember', { channelId, memberId });
export const leaveGroup = (channelId) => act('channel.leave', { channelId });

/** `readAt` is the server `sentAt` of the newest message read, so the device clock has no effect. */
export const markChannelRead = asMe((me, channelId, readAt) => {
  const path = getReadMarkPath(me.id, channelId);
  const readMark = { channelId, memberId: me.id, readAt: timeAt(Math.ceil(readAt)) };
  // The rules deny a mark that another device has already passed.
  return send({ lane: path, slot: path, isObsoleteIfDenied: true, writes: [{ path, set: readMark }] });
});

/** `mutedUntil` is a time in milliseconds; 0 unmutes. */
export const muteChannel = asMe((me, channelId, mutedUntil) => {
  const path = queryMemberSettings(me.id, 'chat').doc;
  const writes = [{ path, merge: { mutedUntil: { [channelId]: mutedUntil } } }];
  return send({ lane: path, slot: `${path}/${channelId}`, writes });
});
