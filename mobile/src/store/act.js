import { refuseUnless } from '@porchlight/core/refusal';
import { selectFamilyId, selectMe, selectOnline } from './slices/session';

/** Runs a server action now. What should wait for a connection goes through `send` instead. */
export const act =
  (name, input, options) =>
  async (_, getState, { api }) => {
    refuseUnless(selectOnline(getState()), 'offline');
    return api.act(name, input, { familyId: selectFamilyId(getState()), ...options });
  };

/** Puts a parcel in the outbox; see courier.js. */
export const send =
  (parcel) =>
  (_, __, { courier }) =>
    courier.send(parcel);

/** Makes a thunk creator from a function that takes the acting member first and gives a thunk. */
export const asMe =
  (build) =>
  (...args) =>
  async (dispatch, getState) =>
    dispatch(build(selectMe(getState()), ...args));
