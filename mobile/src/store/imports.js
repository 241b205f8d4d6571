import { Refusal } from '@porchlight/core/refusal';
import { MINUTE } from '@porchlight/core/time';
import { saveRemoteFile } from '../device/saveFile';
import { explain } from '../i18n';
import { act } from './act';
import { deviceRegion } from './entry';

// Actions that read or write the whole tree may take as long as the function's own timeout.
const LONG_RUNNING = { timeout: 9 * MINUTE };

/** Returns the response of the object store. Throws the refusal `failureReason` on a network or HTTP error. */
async function requestObject(url, request, failureReason) {
  const response = await fetch(url, request).catch((error) => {
    throw new Refusal(failureReason, { cause: error.message });
  });
  if (!response.ok) throw new Refusal(failureReason, { cause: response.status });
  return response;
}

/** Uploads the browser `file` as a new GEDCOM import, and resolves to the import's id. */
export const uploadGedcom = (file) => async (dispatch) => {
  const { importId, url, headers } = await dispatch(
    act('import.create', { fileName: file.name, bytes: file.size }),
  );
  await requestObject(url, { method: 'PUT', headers, body: file }, 'importFileMissing');
  return importId;
};

export const loadImportPreview = (importId, codePage) => async (dispatch) => {
  const { duplicatesUrl, ...preview } = await dispatch(
    act('import.preview', { importId, codePage }, LONG_RUNNING),
  );
  const duplicates = duplicatesUrl
    ? await (await requestObject(duplicatesUrl, {}, 'unreachable')).json()
    : [];
  return { ...preview, duplicates };
};

export const startImport = (importId, merges) => act('import.start', { importId, merges }, LONG_RUNNING);
export const cancelImport = (importId) => act('import.cancel', { importId });
export const loadUndoPreview = (importId) => act('import.previewUndo', { importId }, LONG_RUNNING);
export const undoImport = (importId) => act('import.undo', { importId }, LONG_RUNNING);

export const exportTree = () => async (dispatch) =>
  saveRemoteFile(await dispatch(act('tree.export', {}, LONG_RUNNING)));

/** Sends only the name, address and tree link of each of `invitees`, the rows from `reviewInvitees`. */
export const importGroup = (importId, invitees) =>
  act('groupImport.create', {
    importId,
    region: deviceRegion(),
    people: invitees.map(({ name, address, person }) => ({
      name,
      address: address || null,
      personId: person?.id ?? null,
    })),
  });

/** Sends each invite, continuing after a failure. Resolves to the failures' messages by invite id. */
export const sendGroupInvites = (importId, inviteIds) => async (dispatch) => {
  const errorsByInviteId = {};
  for (const inviteId of inviteIds) {
    try {
      await dispatch(act('groupImport.sendInvite', { importId, inviteId }));
    } catch (error) {
      errorsByInviteId[inviteId] = explain(error);
    }
  }
  return errorsByInviteId;
};
