import { useState } from 'react';
import { MEDIA_MEGABYTES_MAX } from '@porchlight/core/media';
import MenuSheet from '../../components/MenuSheet';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { sendLocationShare } from '../../store/messages';
import LiveLocationSheet from '../location/LiveLocationSheet';

export default function AttachmentSheet({ visible, channel, onPickMedia, onPickFiles, onClose }) {
  const [isLocationOpen, setIsLocationOpen] = useState(false);
  const sendLocation = useThunk(sendLocationShare);

  // Android's camera takes either a photo or a video, so each has its own action.
  const actions = [
    { icon: 'images', color: 'violet', title: t('chat.attach.library'), onPress: () => onPickMedia() },
    {
      icon: 'camera',
      color: 'link',
      title: t('chat.attach.photo'),
      onPress: () => onPickMedia({ camera: true, mediaTypes: ['images'] }),
    },
    {
      icon: 'videocam',
      color: 'pink',
      title: t('chat.attach.video'),
      onPress: () => onPickMedia({ camera: true, mediaTypes: ['videos'] }),
    },
    {
      icon: 'document-text',
      color: 'amber',
      title: t('chat.attach.file'),
      detail: t('chat.attach.fileDetail', { limit: MEDIA_MEGABYTES_MAX }),
      onPress: onPickFiles,
    },
    {
      icon: 'location',
      color: 'positive',
      title: t('chat.attach.location'),
      detail: t('chat.attach.locationDetail'),
      onPress: () => setIsLocationOpen(true),
    },
  ];

  return (
    <>
      <MenuSheet visible={visible} title={t('chat.attach')} actions={actions} onClose={onClose} />
      {isLocationOpen && (
        <LiveLocationSheet
          channel={channel}
          onStarted={(shareId) => sendLocation.run(channel.id, shareId)}
          onClose={() => setIsLocationOpen(false)}
        />
      )}
    </>
  );
}
