import { useState } from 'react';
import { getMessagePath } from '@porchlight/core/chat';
import { isVisualMessage } from '@porchlight/core/threadRows';
import Lightbox from '../../components/Lightbox';
import useBlockedIds from '../../hooks/useBlockedIds';
import { useGetSenderName } from '../../hooks/useMessageSummary';
import useNow from '../../hooks/useNow';
import { useMessages } from '../../hooks/useThread';
import { t } from '../../i18n';
import { formatDayAndTime } from '../../utils/dates';

/** Pages through the thread's loaded photos and videos, starting at `messageId`. */
export default function ThreadViewer({ channel, messageId, onClose }) {
  const now = useNow();
  const blockedIds = useBlockedIds();
  const getSenderName = useGetSenderName();
  const { docs } = useMessages(channel);
  // Captured once, so that an arriving message does not shift the current page.
  const [messages] = useState(() =>
    docs.filter((message) => isVisualMessage(message) && !blockedIds.includes(message.senderId)).toReversed(),
  );

  const items = messages.map((message) => ({
    id: message.mediaId,
    holder: getMessagePath(message),
    caption: t('chat.mediaCaption', {
      name: getSenderName(message.senderId),
      time: formatDayAndTime(message.sentAt, now),
    }),
  }));
  return (
    <Lightbox items={items} start={messages.findIndex(({ id }) => id === messageId)} onClose={onClose} />
  );
}
