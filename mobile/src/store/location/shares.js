import { refuseUnless } from '@porchlight/core/refusal';
import { requestLocationPermission } from '../../device/location';
import { t } from '../../i18n';
import { act } from '../act';
import { clockOffsetMeasured } from '../slices/location';
import { selectMe, selectOnline } from '../slices/session';
import { showToast } from '../slices/toasts';

// Clock offsets are measured from the request time, so latency can only end a share early, never late.

const createShare =
  (actionName, input) =>
  async (dispatch, getState, { locationTracker }) => {
    const me = selectMe(getState());
    refuseUnless(selectOnline(getState()), 'offline');
    await requestLocationPermission({ includeBackground: input.mode === 'always' });
    const requestedAt = Date.now();
    const share = await dispatch(act(actionName, input));
    const clockOffsetMs = share.startedAt - requestedAt;
    dispatch(clockOffsetMeasured(clockOffsetMs));
    await locationTracker.trackShare(me, share, clockOffsetMs);
    return share.id;
  };

/** These two resolve to the id of the new share. No share is created if the permission is denied. */
export const startShare = ({ mode, viewerIds }) => createShare('location.start', { mode, viewerIds });
export const startChannelShare = ({ mode, channelId }) =>
  createShare('location.startInChannel', { mode, channelId });

export const setShareViewers = (shareId, viewerIds) => act('location.setViewers', { shareId, viewerIds });

export const stopShares =
  (shareIds) =>
  async (dispatch, getState, { locationTracker }) => {
    await locationTracker.stopShares(selectMe(getState()), shareIds);
    dispatch(showToast(selectOnline(getState()) ? t('location.stopDone') : t('location.stopDoneOffline')));
  };

export const measureClockOffset = () => async (dispatch) => {
  const requestedAt = Date.now();
  const { now } = await dispatch(act('location.getServerTime'));
  dispatch(clockOffsetMeasured(now - requestedAt));
};
