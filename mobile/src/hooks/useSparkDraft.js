import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { dropAttachment } from '../device/attachments';
import { publishPost } from '../store/wall';
import useAttach from './useAttach';
import useDraft from './useDraft';
import useTask from './useTask';

const EMPTY_DRAFT = { text: '', audience: 'everyone', video: null };

/** The Spark being composed. `draft.video` is its compressed attachment, or null before one is recorded or picked. */
export default function useSparkDraft() {
  const dispatch = useDispatch();
  const { draft, change, clear } = useDraft('spark', EMPTY_DRAFT);
  const [isPublished, setIsPublished] = useState(false);
  const { video, ...fields } = draft;

  const attach = useAttach((attachment) => change({ video: attachment }), { mediaTypes: ['videos'] });

  const publish = useTask(
    async () => {
      await dispatch(publishPost({ ...fields, kind: 'spark', attachments: [video] }));
      setIsPublished(true);
      await clear();
    },
    { inline: true },
  );

  async function discardVideo() {
    await change({ video: null });
    await dropAttachment(video);
  }

  return { draft, isPublished, change, attach, publish, discardVideo };
}
