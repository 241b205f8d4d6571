import { useState } from 'react';
import { useMe } from '../../hooks/useFamily';
import { t } from '../../i18n';
import AddPeopleSheet from './AddPeopleSheet';
import CallControlBar from './CallControlBar';
import CallHeader from './CallHeader';
import CallNotices from './CallNotices';
import ParticipantLayout from './ParticipantLayout';

/** Returns a view model for each other member: those seated, then those ringing. */
function listRemoteParticipants({ call, peers, request }, localMemberId) {
  if (!call) {
    const inviteeIds = request.memberId ? [request.memberId] : (request.inviteeIds ?? []);
    return inviteeIds.map((memberId) => ({ memberId, status: 'connecting' }));
  }
  const seated = call.participants
    .filter((memberId) => memberId !== localMemberId)
    .map((memberId) => ({ memberId, status: 'connecting', ...peers[memberId] }));
  return [...seated, ...call.ringingIds.map((memberId) => ({ memberId, status: 'ringing' }))];
}

export default function OngoingCall({ session, onMinimize, onLeave }) {
  const memberId = useMe().id;
  const [isAddingPeople, setIsAddingPeople] = useState(false);
  const { call, media, request } = session;
  const localParticipant = {
    memberId,
    isLocal: true,
    status: 'connected',
    videoStream: media.cameraStream,
    isCameraOn: Boolean(media.cameraStream),
    isMirrored: media.facingMode === 'user',
    isMuted: media.isMuted,
  };

  return (
    <>
      <CallHeader
        title={call?.channelName ?? t(`call.kind.${call?.kind ?? request.kind}`)}
        session={session}
        onMinimize={onMinimize}
        onAddPeople={() => setIsAddingPeople(true)}
      />
      <ParticipantLayout local={localParticipant} remotes={listRemoteParticipants(session, memberId)} />
      <CallNotices session={session} />
      <CallControlBar session={session} onLeave={onLeave} />
      {isAddingPeople && <AddPeopleSheet call={call} onClose={() => setIsAddingPeople(false)} />}
    </>
  );
}
