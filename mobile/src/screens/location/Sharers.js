import { isShareLive } from '@porchlight/core/location';
import FeedState from '../../components/FeedState';
import MemberAvatar from '../../components/MemberAvatar';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { nameOf, useMember } from '../../hooks/useFamily';
import { useShareFix } from '../../hooks/useLocationShares';
import { t } from '../../i18n';
import { formatFix, formatShareDuration } from './format';

function SharerRow({ share, serverNow, onFocus }) {
  const isLive = isShareLive(share, serverNow);
  const fix = useShareFix(isLive ? share.id : null);
  const name = nameOf(useMember(share.sharerId));
  const avatar = <MemberAvatar memberId={share.sharerId} ring={isLive} />;
  if (!isLive) return <Row leading={avatar} title={name} detail={t('location.stopped')} />;
  return (
    <Row
      leading={avatar}
      title={name}
      detail={`${fix ? formatFix(fix, serverNow) : t('location.waiting')}\n${formatShareDuration(share)}`}
      onPress={fix && onFocus ? () => onFocus(share.sharerId) : undefined}
    />
  );
}

/** Lists `shares`, one per sharer. Rows are pressable only if `onFocus` is given. */
export default function Sharers({ feed, shares, serverNow, onFocus }) {
  return (
    <RowGroup label={t('location.sharers')}>
      {shares.map((share) => (
        <SharerRow key={share.id} share={share} serverNow={serverNow} onFocus={onFocus} />
      ))}
      {shares.length === 0 && (
        <FeedState feed={feed}>
          <Row
            icon="people"
            color="link"
            title={t('location.noSharers')}
            detail={t('location.noSharersText')}
          />
        </FeedState>
      )}
    </RowGroup>
  );
}
