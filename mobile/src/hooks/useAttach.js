import { useDispatch } from 'react-redux';
import { refuseUnless } from '@porchlight/core/refusal';
import { preparePhoto } from '../device/photos';
import { pickAssets } from '../device/picker';
import { showError } from '../store/slices/toasts';
import { useUid } from './useSession';
import useTask from './useTask';

/**
 * Picks up to `room` photos with `run({camera})`, and hands each to `onAttachment` once it is prepared. One that cannot
 * be read is reported by name, and the rest carry on.
 */
export default function useAttach(onAttachment, { room = 1, limit = room } = {}) {
  const dispatch = useDispatch();
  const uid = useUid();
  return useTask(async ({ camera } = {}) => {
    refuseUnless(room > 0, 'tooManyFiles', { limit });
    const assets = await pickAssets({ camera, limit: room });
    for (const asset of assets.slice(0, room)) {
      await preparePhoto(uid, asset).then(onAttachment, (error) => dispatch(showError(error)));
    }
    refuseUnless(assets.length <= room, 'tooManyFiles', { limit });
  });
}
