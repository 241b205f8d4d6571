import { View } from 'react-native';
import { buildMessagePreview } from '@porchlight/core/chat';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import { Across } from '../../components/Layout';
import Txt from '../../components/Txt';
import useMessageSummary from '../../hooks/useMessageSummary';
import useNow from '../../hooks/useNow';
import { useOnline } from '../../hooks/useSession';
import { t } from '../../i18n';
import { PILL, themed, tint } from '../../theme';
import { dayName } from '../../utils/dates';

export function DaySeparator({ time }) {
  const styles = useStyles();
  const now = useNow();
  return (
    <View style={styles.dayPill}>
      <Txt kind="caption" weight="700" role="heading" aria-level={2} testID="day-separator">
        {dayName(time, now)}
      </Txt>
    </View>
  );
}

export function UnreadDivider() {
  const styles = useStyles();
  return (
    <Across style={styles.marker}>
      <View style={styles.dividerLine} />
      <Txt kind="label" color="violet">
        {t('chat.unreadDivider')}
      </Txt>
      <View style={styles.dividerLine} />
    </Across>
  );
}

/** A change to the group, such as a new name or member. */
export function GroupEvent({ message }) {
  const styles = useStyles();
  return (
    <Txt kind="caption" center style={styles.marker}>
      {useMessageSummary(buildMessagePreview(message))}
    </Txt>
  );
}

export function HistoryHeader({ feed }) {
  const styles = useStyles();
  const isOnline = useOnline();
  const isComplete = isOnline || (feed.status === 'live' && !feed.hasMore);
  return (
    <Across gap={6} style={styles.historyHeader}>
      {feed.hasMore && isOnline ? (
        <Button small look="quiet" title={t('chat.loadEarlier')} onPress={feed.loadMore} />
      ) : (
        <>
          <Icon name={isComplete ? 'lock-closed' : 'cloud-offline'} size={12} color="supporting" />
          <Txt kind="caption" style={styles.historyText}>
            {isComplete ? t('chat.beginning') : t('chat.earlierOffline')}
          </Txt>
        </>
      )}
    </Across>
  );
}

const useStyles = themed((colors) => ({
  dayPill: {
    alignSelf: 'center',
    marginTop: 12,
    marginBottom: 4,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: PILL,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  marker: { paddingHorizontal: 16, paddingVertical: 8 },
  dividerLine: { flex: 1, height: 1, backgroundColor: tint(colors.violet, 0.4) },
  historyHeader: { minHeight: 56, justifyContent: 'center', paddingHorizontal: 16 },
  historyText: { flexShrink: 1 },
}));
