import { Refusal } from '@porchlight/core/refusal';
import putFile from '../device/putFile';

// The store refuses to overwrite, so this answer means that an earlier try arrived after all.
const ALREADY_THERE = 412;

/** `MediaStore`: reserves quota, sends to signed URLs and confirms. Every step is safe to repeat. */
export default function createMediaStore(api) {
  return {
    /** `file` is an attachment (see device/attachments), and `holder` the path of the document that it belongs to. */
    async upload(file, { familyId, holder, onProgress, signal }) {
      const { uploads } = await api.act('media.reserve', { ...file, holder }, { familyId });
      for (const { name, url, headers } of uploads) {
        const status = await putFile(name, url, {
          headers,
          signal,
          onProgress: name === file.id ? onProgress : null,
        });
        if (status >= 300 && status !== ALREADY_THERE) throw new Refusal('serverError');
      }
      return api.act('media.confirm', { id: file.id }, { familyId });
    },
    remove: (id, familyId) => api.act('media.remove', { id }, { familyId }),
    usage: (familyId) => api.act('media.usage', {}, { familyId }),
    /** Gives `{urls, seconds}` for `[{holder, name, saveAs}]`, with null for a file that may not be seen. */
    urls: (files, familyId) => api.act('media.urls', { files }, { familyId }),
  };
}
