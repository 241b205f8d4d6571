import { getLocales } from 'expo-localization';
import { refuseUnless } from '@porchlight/core/refusal';
import { t } from '../i18n';
import { act, send } from './act';
import { selectOnline, sessionChanged } from './slices/session';

/** The country that a phone number typed without a calling code belongs to. */
export const deviceRegion = () => getLocales()[0].regionCode;

export const sendCode = (address) => act('signIn.sendCode', { address, region: deviceRegion() });

export const signInWithCode =
  (input) =>
  async (dispatch, _, { api }) => {
    const { token } = await dispatch(act('signIn.checkCode', input));
    await api.auth.withToken(token);
  };

export const signInWithPassword =
  ({ email, password }) =>
  async (_, getState, { api }) => {
    refuseUnless(selectOnline(getState()), 'offline');
    await api.auth.withPassword(email, password);
  };

export const holdInvite = (code) => async (dispatch) =>
  dispatch(sessionChanged({ invite: await dispatch(act('invite.preview', { code })) }));

export const dropInvite = () => sessionChanged({ invite: null });

/** Changes one's own `displayName`, and with `photo` (an attachment, or null for none) one's picture. */
export const saveProfile =
  ({ displayName, photo, ...parcel }) =>
  (dispatch, getState) => {
    const path = `members/${getState().session.uid}`;
    const update = { displayName, ...(photo !== undefined && { photoId: photo?.id ?? null }) };
    const files = photo ? [{ ...photo, holder: path }] : [];
    const about = { what: t('unsent.profile'), text: displayName };
    return dispatch(send({ lane: path, about, files, writes: [{ path, update }], ...parcel }));
  };

const enter =
  (action) =>
  ({ photo, ...input }) =>
  async (dispatch) => {
    const { familyId } = await dispatch(act(action, input));
    if (photo) await dispatch(saveProfile({ familyId, displayName: input.displayName, photo }));
  };

export const foundFamily = enter('family.create');
export const joinFamily = enter('invite.redeem');
