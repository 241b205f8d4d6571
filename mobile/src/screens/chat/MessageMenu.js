import { useNavigation } from '@react-navigation/native';
import { useImperativeHandle, useState } from 'react';
import { useDispatch } from 'react-redux';
import { buildMessagePreview, getHistoryStart, getMessagePath } from '@porchlight/core/chat';
import ConfirmSheet from '../../components/ConfirmSheet';
import { Down } from '../../components/Layout';
import MenuSheet from '../../components/MenuSheet';
import ReactionDiscs from '../../components/ReactionDiscs';
import Txt from '../../components/Txt';
import useCopy from '../../hooks/useCopy';
import { useMe } from '../../hooks/useFamily';
import useMessageSummary, { useGetSenderName } from '../../hooks/useMessageSummary';
import useNow from '../../hooks/useNow';
import useSaveMedia from '../../hooks/useSaveMedia';
import { useMessages, useOtherReadMarks } from '../../hooks/useThread';
import useThunk from '../../hooks/useThunk';
import useWriteRestriction from '../../hooks/useWriteRestriction';
import { t } from '../../i18n';
import { deleteMessage, reactToMessage } from '../../store/messages';
import { formatDayAndTime } from '../../utils/dates';
import EditMessageSheet from './EditMessageSheet';
import { useThreadActions } from './threadContext';

function MessageInfo({ channel, message, isOwn }) {
  const now = useNow();
  const summary = useMessageSummary(buildMessagePreview(message));
  const getSenderName = useGetSenderName();
  const readerNames = useOtherReadMarks(channel)
    .filter(
      ({ memberId, readAt }) =>
        readAt >= message.sentAt && getHistoryStart(channel, memberId) <= message.sentAt,
    )
    .map(({ memberId }) => getSenderName(memberId));
  return (
    <Down gap={2}>
      <Txt size={15} color="heading" numberOfLines={2}>
        {summary}
      </Txt>
      <Txt kind="caption">
        {t('chat.mediaCaption', {
          name: getSenderName(message.senderId),
          time: formatDayAndTime(message.sentAt, now),
        })}
      </Txt>
      {isOwn && (
        <Txt kind="caption">
          {readerNames.length > 0
            ? t('chat.readBy', { names: readerNames.join(', ') })
            : t('chat.readByNobody')}
        </Txt>
      )}
    </Down>
  );
}

/** The thread's one message menu, with its edit and delete sheets. `ref` exposes `open(messageId)`. */
export default function MessageMenu({ channel, ref }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const myId = useMe().id;
  const copy = useCopy();
  const save = useSaveMedia();
  const react = useThunk(reactToMessage);
  const { startReply } = useThreadActions();
  const canWrite = useWriteRestriction(channel) === null;
  const [messageId, setMessageId] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);
  const message = useMessages(channel).docs.find(({ id }) => id === messageId);

  useImperativeHandle(ref, () => ({
    open(id) {
      setMessageId(id);
      setOpenSheet('menu');
    },
  }));

  if (!message) return null;
  const path = getMessagePath(message);
  const isOwn = message.senderId === myId;
  const closeSheet = () => setOpenSheet(null);

  function handleReaction(emoji) {
    closeSheet();
    react.run(message, emoji);
  }

  function handleReply() {
    // Unmounts the menu now. In a browser, its later unmount would take the focus back from the composer.
    setMessageId(null);
    startReply(message.id);
  }

  const actions = [
    canWrite && { icon: 'arrow-undo', title: t('chat.reply'), onPress: handleReply },
    message.text && {
      icon: 'copy',
      color: 'link',
      title: t('common.copyText'),
      onPress: () => copy(message.text),
    },
    message.mediaId && {
      icon: 'download',
      color: 'positive',
      title: t('chat.saveAttachment'),
      onPress: () => save.run({ holder: path, name: message.mediaId, saveAs: message.media.name }),
    },
    isOwn &&
      canWrite &&
      !message.locationShareId && {
        icon: 'pencil',
        color: 'amber',
        title: t('chat.edit'),
        onPress: () => setOpenSheet('edit'),
      },
    isOwn && { icon: 'trash', danger: true, title: t('chat.delete'), onPress: () => setOpenSheet('delete') },
    !isOwn && {
      icon: 'flag',
      danger: true,
      title: t('chat.report'),
      onPress: () => navigation.navigate('Report', { targetPath: path }),
    },
  ];

  return (
    <>
      <MenuSheet
        visible={openSheet === 'menu'}
        title={t('chat.messageOptions')}
        actions={actions}
        onClose={closeSheet}
      >
        <MessageInfo channel={channel} message={message} isOwn={isOwn} />
        {canWrite && <ReactionDiscs value={message.reactions?.[myId]} onChange={handleReaction} />}
      </MenuSheet>
      {openSheet === 'edit' && <EditMessageSheet message={message} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('chat.deleteTitle')}
          text={t('chat.deleteText')}
          confirm={t('common.delete')}
          onConfirm={() => dispatch(deleteMessage(message))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
