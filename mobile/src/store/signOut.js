import { refuseUnless } from '@porchlight/core/refusal';
import { act } from './act';
import { selectOnline } from './slices/session';

export const signOutDevice =
  () =>
  (_, __, { session }) =>
    session.signOut();

export const signOutAllDevices =
  () =>
  async (dispatch, getState, { session }) => {
    refuseUnless(selectOnline(getState()), 'offline');
    await session.signOut({ revokeSessions: () => dispatch(act('session.revokeAll')) });
  };
