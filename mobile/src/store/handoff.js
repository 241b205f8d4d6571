import { act } from './act';

/** Resolves to a web app URL for `path` that carries a single-use sign-in code. */
export const createHandoffUrl = (webUrl, path) => async (dispatch) => {
  const { code } = await dispatch(act('handoff.create'));
  return `${webUrl}/${path}#handoff=${code}`;
};

export const openHandoff = (code) => act('handoff.open', { code });

/** Signs in with a code from `openHandoff`. Any current account is signed out, but only once the code is accepted. */
export const redeemHandoff =
  (code) =>
  async (dispatch, getState, { api, session }) => {
    const { token } = await dispatch(act('handoff.redeem', { code }));
    if (getState().session.uid) await session.signOut();
    await api.auth.withToken(token);
  };
