import { saveRemoteFile } from '../device/saveFile';
import { act } from './act';

export const leaveFamily = (confirmation) => act('family.leave', confirmation);

export const deleteAccount =
  (confirmation) =>
  async (dispatch, getState, { session }) => {
    const { uid } = getState().session;
    await dispatch(act('account.delete', confirmation));
    await session.signOutDeletedAccount(uid);
  };

export const createDataExport = () => act('dataExport.create');

/** The platform's downloader writes the archive to disk, so its bytes never enter the JavaScript heap. */
export const saveExportArchive = (index) => async (dispatch) => {
  await saveRemoteFile(await dispatch(act('dataExport.getUrl', { index })));
};
