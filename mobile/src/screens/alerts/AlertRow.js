import { memo } from 'react';
import { isUnread } from '@porchlight/core/alerts';
import ActivityAvatar from '../../components/ActivityAvatar';
import { Across, Down } from '../../components/Layout';
import Pill from '../../components/Pill';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import useNow from '../../hooks/useNow';
import useOpenLink from '../../hooks/useOpenLink';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { markAlertsRead } from '../../store/alerts';
import { themed, tint } from '../../theme';
import { timeAgo } from '../../utils/dates';
import alertIcons from './alertIcons';

function AlertRow({ alert }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  const markRead = useThunk(markAlertsRead).run;
  const timeText = timeAgo(alert.createdAt, useNow());
  const unreadText = isUnread(alert) && t('alerts.newCount', { count: alert.unreadCount });

  function handlePress() {
    if (isUnread(alert)) markRead([alert]);
    openLink(alert.link);
  }

  return (
    <Tap
      label={[alert.title, alert.body, unreadText, timeText].filter(Boolean).join(', ')}
      onPress={handlePress}
      style={[styles.row, isUnread(alert) && styles.unread]}
    >
      <ActivityAvatar actorId={alert.actorId} {...alertIcons[alert.kind]} />
      <Down grow gap={2}>
        <Txt kind="row" weight={isUnread(alert) ? '700' : '500'} numberOfLines={3}>
          {alert.title}
        </Txt>
        {Boolean(alert.body) && (
          <Txt size={13} numberOfLines={2}>
            {alert.body}
          </Txt>
        )}
        <Across wrap style={styles.footer}>
          {unreadText && <Pill text={unreadText} />}
          <Txt kind="caption">{timeText}</Txt>
        </Across>
      </Down>
    </Tap>
  );
}

export default memo(AlertRow);

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 13,
    paddingRight: 16,
    paddingVertical: 12,
    borderLeftWidth: 3,
    borderLeftColor: colors.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  unread: { borderLeftColor: colors.fill, backgroundColor: tint(colors.fill, 0.08) },
  footer: { marginTop: 2, rowGap: 2 },
}));
