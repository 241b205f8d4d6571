import { queryCallById } from '@porchlight/core/queries/calls';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FeedState from '../../components/FeedState';
import { useOpenCall } from '../../hooks/useCalls';
import { useMe } from '../../hooks/useFamily';
import useLive from '../../hooks/useLive';
import { t } from '../../i18n';
import CallPortrait from './CallPortrait';
import CallPrompt from './CallPrompt';
import { KIND_ICONS } from './callDisplay';
import useMemberNames from './useMemberNames';

function JoinOptions({ call }) {
  const openCall = useOpenCall();
  const memberId = useMe().id;
  // The member can still hold a seat, from another device or from before a restart.
  const seatedIds = call.participants.filter((id) => id !== memberId);
  const otherIds = seatedIds.length > 0 ? seatedIds : call.ringingIds;
  const names = useMemberNames(otherIds);
  return (
    <>
      <CallPortrait
        memberId={otherIds[0]}
        title={call.channelName ?? t('call.inProgress')}
        status={t('call.with', { names })}
      />
      <Button
        icon={KIND_ICONS[call.kind]}
        title={t('call.joinLabel')}
        onPress={() => openCall({ callId: call.id, kind: call.kind })}
      />
      {call.kind === 'video' && (
        <Button
          look="outline"
          title={t('call.joinAsVoice')}
          onPress={() => openCall({ callId: call.id, kind: 'voice' })}
        />
      )}
    </>
  );
}

/** A call that this device is not in, as opened from an alert. A link alone never turns on the microphone. */
export default function CallPreview({ callId, onClose }) {
  const feed = useLive(callId ? queryCallById(callId) : null, { cache: false });
  // Ended calls are deleted after a retention period, and reading a missing call is denied.
  const hasEnded = !callId || feed.status === 'denied' || feed.doc?.status === 'ended';

  function renderContent() {
    if (hasEnded) return <EmptyState icon="call" title={t('call.end.ended')} text={t('refusal.callEnded')} />;
    return feed.doc ? <JoinOptions call={feed.doc} /> : <FeedState feed={feed} />;
  }

  return <CallPrompt onClose={onClose}>{renderContent()}</CallPrompt>;
}
