import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import { Across, Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import { useCan, useMe } from '../../hooks/useFamily';
import { useIncomingShares, useOwnShares, useShareFix } from '../../hooks/useLocationShares';
import { useOnline } from '../../hooks/useSession';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { stopShares } from '../../store/location/shares';
import { themed } from '../../theme';
import { formatFix, formatShareDuration } from './format';

function useInactiveText(feed, isKnownShare) {
  const isOnline = useOnline();
  const canView = useCan('viewLocation');
  if (isKnownShare) return t('location.stopped');
  if (!canView) return t('refusal.withheld_viewLocation');
  if (feed.status === 'loading') return isOnline ? t('common.loading') : t('feed.offlineText');
  return feed.status === 'failed' ? t('feed.failed') : t('location.live.unavailable');
}

function ShareBubble({ message, isOwn, feed, liveShares, serverNow }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const stop = useThunk(stopShares);
  const isMessageShare = ({ id, sharerId }) =>
    id === message.locationShareId && sharerId === message.senderId;
  const share = liveShares.find(isMessageShare);
  const fix = useShareFix(share?.id);
  const inactiveText = useInactiveText(
    feed,
    feed.docs.some(isMessageShare) || (isOwn && feed.status === 'live'),
  );

  return (
    <Down gap={10} style={styles.card}>
      <Across gap={10}>
        <IconTile
          round
          size={40}
          icon={share ? 'navigate' : 'navigate-outline'}
          color={share ? 'positive' : 'supporting'}
        />
        <Down grow gap={1}>
          <Txt kind="row">{t('location.live.title')}</Txt>
          <Txt kind="caption">{share ? formatShareDuration(share) : inactiveText}</Txt>
        </Down>
      </Across>
      {share && (
        <>
          <Txt size={13}>{fix ? formatFix(fix, serverNow) : t('location.waiting')}</Txt>
          <Across wrap>
            <Button
              small
              icon="map"
              title={t('location.live.viewMap')}
              style={styles.action}
              onPress={() => navigation.navigate('Location', { memberId: share.sharerId })}
            />
            {isOwn && (
              <Button
                small
                look="danger"
                title={t('location.stop')}
                label={t('location.stopSharing')}
                style={styles.action}
                onPress={() => stop.run([share.id])}
              />
            )}
          </Across>
        </>
      )}
    </Down>
  );
}

function OwnShareBubble({ message }) {
  return <ShareBubble isOwn message={message} {...useOwnShares()} />;
}

function IncomingShareBubble({ message }) {
  return <ShareBubble message={message} {...useIncomingShares()} />;
}

/** The card for a chat message that has a `locationShareId`. It has its own background. */
export default function LiveLocationBubble({ message }) {
  const isOwn = message.senderId === useMe().id;
  return isOwn ? <OwnShareBubble message={message} /> : <IncomingShareBubble message={message} />;
}

const useStyles = themed((colors) => ({
  card: {
    width: 240,
    maxWidth: '100%',
    padding: 12,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  action: { flexGrow: 1 },
}));
