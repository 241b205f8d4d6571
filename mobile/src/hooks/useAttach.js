import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { dropAttachment } from '../device/attachments';
import { preparePhoto } from '../device/photos';
import { pickAssets } from '../device/picker';
import { prepareVideo } from '../device/videos';
import { explain, t } from '../i18n';
import { showToast } from '../store/slices/toasts';
import { useUid } from './useSession';
import useTask from './useTask';

const LISTED_ERRORS_MAX = 3;

function describeErrors(errors) {
  const messages = errors.slice(0, LISTED_ERRORS_MAX).map(explain);
  const unlistedCount = errors.length - messages.length;
  if (unlistedCount > 0) messages.push(t('attach.moreFailed', { count: unlistedCount }));
  return messages.join('\n');
}

/**
 * Picks up to `room` files of `mediaTypes`, compresses each and passes it to `onAttachment`. Files that fail are
 * reported by name and do not stop the others. Returns:
 * - `run({camera, mediaTypes, assets, maxSeconds})`: `mediaTypes` narrows the picker, `assets` skips it, and
 *   `maxSeconds` limits a video's duration.
 * - `progress`: `{index, count, fraction}` while files are being compressed, else null.
 * - `cancel()`: discards the current file and those after it.
 */
export default function useAttach(onAttachment, { room = 1, limit = room, mediaTypes = ['images'] } = {}) {
  const dispatch = useDispatch();
  const uid = useUid();
  const abortController = useRef(null);
  const [progress, setProgress] = useState(null);

  async function attachAsset(asset, options) {
    const isVideo = asset.type === 'video' && mediaTypes.includes('videos');
    const attachment = await (isVideo ? prepareVideo(uid, asset, options) : preparePhoto(uid, asset));
    await (options.signal.aborted ? dropAttachment(attachment) : onAttachment(attachment));
  }

  /** Returns the errors of the assets that failed. */
  async function attachAssets(assets, maxSeconds) {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const errors = [];
    for (const [index, asset] of assets.entries()) {
      if (signal.aborted) break;
      const onProgress = (fraction) => {
        if (!signal.aborted) setProgress({ index, count: assets.length, fraction });
      };
      onProgress(0);
      try {
        await attachAsset(asset, { maxSeconds, signal, onProgress });
      } catch (error) {
        if (!signal.aborted) errors.push(error);
      }
    }
    return errors;
  }

  const task = useTask(async ({ assets, maxSeconds, ...pickerOptions } = {}) => {
    setProgress(null);
    refuseUnless(room > 0, 'tooManyFiles', { limit });
    const selection = assets ?? (await pickAssets({ limit: room, mediaTypes, ...pickerOptions }));
    const errors = await attachAssets(selection.slice(0, room), maxSeconds);
    if (selection.length > room) errors.unshift(new Refusal('tooManyFiles', { limit }));
    if (errors.length > 0) dispatch(showToast(describeErrors(errors), 'error'));
  });

  return { ...task, progress: task.busy ? progress : null, cancel: () => abortController.current?.abort() };
}
