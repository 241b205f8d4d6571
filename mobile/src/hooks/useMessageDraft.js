import { useDispatch } from 'react-redux';
import { MESSAGE_ATTACHMENTS_MAX } from '@porchlight/core/chat';
import { refuseUnless } from '@porchlight/core/refusal';
import { dropAttachment } from '../device/attachments';
import { pickDocuments, prepareDocument } from '../device/documents';
import { sendDraft } from '../store/messages';
import { showError } from '../store/slices/toasts';
import { newId } from '../utils/ids';
import useAttach from './useAttach';
import useDraft from './useDraft';
import { useUid } from './useSession';
import useTask from './useTask';

const EMPTY_DRAFT = { text: '', attachments: [], replyToId: null };

/** The persisted draft of one channel, with the tasks that change and send it. */
export default function useMessageDraft(channelId) {
  const dispatch = useDispatch();
  const uid = useUid();
  const { draft, change } = useDraft(`chat ${channelId}`, EMPTY_DRAFT);
  const remainingCount = MESSAGE_ATTACHMENTS_MAX - draft.attachments.length;

  // The message id is assigned here, so that a draft that is submitted again cannot send the file twice.
  const addAttachment = (attachment) =>
    change(({ attachments }) => ({
      attachments: [...attachments, { ...attachment, messageId: newId(uid) }],
    }));

  const attachMedia = useAttach(addAttachment, {
    room: remainingCount,
    limit: MESSAGE_ATTACHMENTS_MAX,
    mediaTypes: ['images', 'videos'],
  });

  const attachFiles = useTask(async () => {
    const assets = await pickDocuments();
    for (const asset of assets.slice(0, remainingCount)) {
      await prepareDocument(uid, asset).then(addAttachment, (error) => dispatch(showError(error)));
    }
    refuseUnless(assets.length <= remainingCount, 'tooManyFiles', { limit: MESSAGE_ATTACHMENTS_MAX });
  });

  const removeAttachment = useTask(async (attachment) => {
    await change(({ attachments }) => ({
      attachments: attachments.filter(({ id }) => id !== attachment.id),
    }));
    await dropAttachment(attachment);
  });

  const submit = useTask(async () => {
    await dispatch(sendDraft(channelId, draft));
    // Keeps anything that was typed or attached while the outbox was saving.
    await change(({ text, attachments }) => ({
      text: text.startsWith(draft.text) ? text.slice(draft.text.length) : text,
      attachments: attachments.filter(({ id }) => !draft.attachments.some((sent) => sent.id === id)),
      replyToId: null,
    }));
  });

  /** Sends `attachment` at once, as the draft's reply if there is one. */
  async function sendAttachment(attachment) {
    await dispatch(sendDraft(channelId, { text: '', attachments: [attachment], replyToId: draft.replyToId }));
    await change({ replyToId: null });
  }

  return { draft, change, addAttachment, sendAttachment, attachMedia, attachFiles, removeAttachment, submit };
}
