import { MEDIA_BYTES_MAX, MEDIA_MEGABYTES_MAX, thumbOf } from '@porchlight/core/media';
import { refuseUnless } from '@porchlight/core/refusal';
import { TIERS } from '@porchlight/core/tiers';
import openShelf from '@porchlight/mobile/src/device/openShelf';
import { queuedFiles } from '@porchlight/mobile/src/device/shelves';

const URL_LIFETIME_SECONDS = 86_400;

const getFileName = (familyId, name) => `${familyId}.${name}`;

/**
 * A `MediaStore` that writes to this device's file system (IndexedDB in a browser) and returns local URLs. It creates no
 * media records on the server, so other devices cannot load its files and albums do not list them.
 */
export default function createDeviceMediaStore({ quotaBytes = TIERS.free.storageBytes } = {}) {
  const storedFiles = openShelf('device-media', { durable: true });

  async function getUrl(familyId, name) {
    const link = await storedFiles.link(getFileName(familyId, name));
    return link?.uri ?? null;
  }

  async function getUsage(familyId) {
    const familyFiles = (await storedFiles.list()).filter(({ name }) =>
      name.startsWith(getFileName(familyId, '')),
    );
    return { usedBytes: familyFiles.reduce((sum, { bytes }) => sum + bytes, 0), quotaBytes };
  }

  async function storeQueuedFile(familyId, name) {
    const link = await queuedFiles.link(name);
    refuseUnless(link, 'fileGone');
    await storedFiles.copy(getFileName(familyId, name), link.uri).finally(link.release);
  }

  return {
    async upload({ id, bytes, thumbBytes }, { familyId, onProgress }) {
      refuseUnless(bytes <= MEDIA_BYTES_MAX, 'fileTooLarge', { limit: MEDIA_MEGABYTES_MAX });
      if (!(await storedFiles.open(getFileName(familyId, id)))) {
        const { usedBytes } = await getUsage(familyId);
        refuseUnless(usedBytes + bytes + thumbBytes <= quotaBytes, 'storageFull');
        if (thumbBytes > 0) await storeQueuedFile(familyId, thumbOf(id));
        await storeQueuedFile(familyId, id);
      }
      onProgress?.(1);
      return { id, url: await getUrl(familyId, id), bytes };
    },

    async remove(id, familyId) {
      await Promise.all([id, thumbOf(id)].map((name) => storedFiles.remove(getFileName(familyId, name))));
    },

    usage: getUsage,

    urls: async (files, familyId) => ({
      urls: await Promise.all(files.map(({ name }) => getUrl(familyId, name))),
      seconds: URL_LIFETIME_SECONDS,
    }),
  };
}
