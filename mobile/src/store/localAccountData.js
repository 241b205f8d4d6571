import { clearShelf, queuedFiles } from '../device/shelves';
import { deleteTemporaryFiles } from '../device/temporaryFiles';
import { clearStoredValues, listStorageOwners } from './drawer';

// Signing out keeps the `location` values on purpose, so they do not indicate leftover content.
const CONTENT_KINDS = ['cache', 'drafts', 'outbox', 'session'];

/** Deletes the stored values and queued files of `uid` from this device. */
export const deleteLocalAccountData = (uid) =>
  Promise.all([clearStoredValues(uid), clearShelf(queuedFiles, uid)]);

/** Deletes the local data of accounts that were deleted while this device was offline. Call it while signed out. */
export async function deleteOrphanedLocalData({ api, pictures }) {
  const uids = await listStorageOwners(CONTENT_KINDS);
  if (uids.length === 0) return;
  const { deletedUids = [] } = await api.act('account.listDeleted', { uids });
  if (deletedUids.length === 0) return;
  deleteTemporaryFiles();
  await pictures.wipe();
  await Promise.all(deletedUids.map(deleteLocalAccountData));
}
