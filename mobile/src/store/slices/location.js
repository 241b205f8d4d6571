import { createSlice } from '@reduxjs/toolkit';
import { idOf } from '@porchlight/core/ids';
import { getSharePath, isTimedMode } from '@porchlight/core/location';
import { selectParcels } from './outbox';

const slice = createSlice({
  name: 'location',
  initialState: {
    // The shares started on this device, each with its `familyId` and `clockOffsetMs`.
    deviceShares: [],
    // Shares stopped on this device, whether or not the server knows yet.
    stoppedIds: [],
    // Server time minus device time, or null until it is measured.
    clockOffsetMs: null,
  },
  reducers: {
    deviceSharesLoaded(state, { payload: shares }) {
      state.deviceShares = shares;
    },
    sharesStopped(state, { payload: shareIds }) {
      state.stoppedIds = [...new Set([...state.stoppedIds, ...shareIds])];
    },
    clockOffsetMeasured(state, { payload: clockOffsetMs }) {
      state.clockOffsetMs = clockOffsetMs;
    },
  },
  selectors: {
    selectLocationState: (location) => location,
    selectClockOffsetMs: (location) => location.clockOffsetMs,
  },
});

/** Returns the device time at which a device share expires. Only the server can expire a lease. */
export const getDeviceDeadline = ({ mode, endsAt, clockOffsetMs }) =>
  isTimedMode(mode) ? endsAt - clockOffsetMs : Infinity;

/** Returns the shares for which this device may read and send positions at `deviceNow`. */
export const getRunningShares = ({ deviceShares, stoppedIds }, deviceNow) =>
  deviceShares.filter(
    (share) => !share.isStopped && !stoppedIds.includes(share.id) && deviceNow < getDeviceDeadline(share),
  );

/** Returns the ids of the shares whose Stop is in the outbox, where its lane is the share's path. */
export const selectQueuedStopIds = (state) =>
  selectParcels(state)
    .filter(({ lane }) => lane === getSharePath(idOf(lane)))
    .map(({ lane }) => idOf(lane));

export const { deviceSharesLoaded, sharesStopped, clockOffsetMeasured } = slice.actions;
export const { selectLocationState, selectClockOffsetMs } = slice.selectors;
export default slice.reducer;
