import { useDispatch } from 'react-redux';
import { POST_MEDIA_MAX } from '@porchlight/core/wall';
import { dropAttachment } from '../device/attachments';
import { publishPost } from '../store/wall';
import useAttach from './useAttach';
import useDraft from './useDraft';
import useTask from './useTask';

const BLANK = { text: '', audience: 'everyone', attachments: [] };

export default function usePostDraft() {
  const dispatch = useDispatch();
  const { draft, restored, change, clear } = useDraft('post', BLANK);
  const started = Boolean(draft.text.trim()) || draft.attachments.length > 0;

  const attach = useAttach((file) => change(({ attachments }) => ({ attachments: [...attachments, file] })), {
    room: POST_MEDIA_MAX - draft.attachments.length,
    limit: POST_MEDIA_MAX,
    mediaTypes: ['images', 'videos'],
  });
  const detach = useTask(async (file) => {
    await change(({ attachments }) => ({ attachments: attachments.filter(({ id }) => id !== file.id) }));
    await dropAttachment(file);
  });
  const discard = useTask(() => clear().then(() => Promise.all(draft.attachments.map(dropAttachment))));
  const publish = useTask(() => dispatch(publishPost(draft)).then(clear), { inline: true });

  return { draft, started, restored: restored && started, change, attach, detach, discard, publish };
}
