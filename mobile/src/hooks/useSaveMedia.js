import { mediaTypeOf } from '@porchlight/core/media';
import { openRemoteFile, saveRemoteFile, saveToPhotoLibrary } from '../device/saveFile';
import useRuntime from './useRuntime';
import useTask from './useTask';

const EXTENSIONS = { image: 'jpg', video: 'mp4', audio: 'm4a', file: 'bin' };

const getDefaultFileName = (id) => `porchlight-${id.split('.')[0].slice(-8)}.${EXTENSIONS[mediaTypeOf(id)]}`;

/**
 * `run({holder, name, saveAs})` saves the stored file whose media id is `name`. On phones, photos and videos go to the
 * photo library and other files to a chosen location; browsers download. `options` are those of `useTask`.
 */
export default function useSaveMedia(options) {
  const { pictures } = useRuntime();
  return useTask(async ({ holder, name, saveAs }) => {
    const type = mediaTypeOf(name);
    const fileName = saveAs ?? getDefaultFileName(name);
    // A photo that has been viewed is already on the device, so it can be saved offline.
    const url = await (type === 'image'
      ? pictures.uriOf({ holder, name })
      : pictures.urlOf({ holder, name, saveAs: fileName }));
    const saveFile = type === 'image' || type === 'video' ? saveToPhotoLibrary : saveRemoteFile;
    await saveFile({ url, fileName });
  }, options);
}

/** `run({holder, name, saveAs})` opens a stored document in the platform's viewer. Browsers download it. */
export function useOpenDocument() {
  const { pictures } = useRuntime();
  return useTask(async (file) => openRemoteFile({ url: await pictures.urlOf(file), fileName: file.saveAs }));
}
