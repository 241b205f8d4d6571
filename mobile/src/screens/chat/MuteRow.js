import { useState } from 'react';
import { isChannelMuted } from '@porchlight/core/chat';
import { DAY, HOUR } from '@porchlight/core/time';
import MenuSheet from '../../components/MenuSheet';
import Row from '../../components/Row';
import Txt from '../../components/Txt';
import { useChatSettings } from '../../hooks/useChatList';
import useNow from '../../hooks/useNow';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { muteChannel } from '../../store/channels';
import { formatDayAndTime } from '../../utils/dates';

const MUTED_INDEFINITELY = Number.MAX_SAFE_INTEGER;

export default function MuteRow({ channelId }) {
  const now = useNow();
  const settings = useChatSettings();
  const mute = useThunk((mutedUntil) => muteChannel(channelId, mutedUntil));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mutedUntil = settings?.mutedUntil[channelId];

  const actions = [
    { icon: 'time', color: 'link', title: t('chat.mute.hours'), onPress: () => mute.run(now + 8 * HOUR) },
    { icon: 'calendar', color: 'aqua', title: t('chat.mute.week'), onPress: () => mute.run(now + 7 * DAY) },
    { icon: 'infinite', title: t('chat.mute.always'), onPress: () => mute.run(MUTED_INDEFINITELY) },
  ];

  return (
    <>
      {isChannelMuted(settings, channelId, now) ? (
        <Row
          icon="notifications"
          color="amber"
          title={t('chat.unmute')}
          detail={
            mutedUntil === MUTED_INDEFINITELY
              ? t('chat.muted')
              : t('chat.mutedUntil', { time: formatDayAndTime(mutedUntil, now) })
          }
          trailing={null}
          onPress={() => mute.run(0)}
        />
      ) : (
        <Row
          icon="notifications-off"
          color="amber"
          title={t('chat.mute')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <MenuSheet
        visible={isSheetOpen}
        title={t('chat.muteTitle')}
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      >
        <Txt>{t('chat.muteText')}</Txt>
      </MenuSheet>
    </>
  );
}
