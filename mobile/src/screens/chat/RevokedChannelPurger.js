import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { getHistoryStart } from '@porchlight/core/chat';
import { useChannels } from '../../hooks/useChannels';
import { useMe } from '../../hooks/useFamily';
import { purgeRevokedChannels } from '../../store/chatPurge';
import { logFailure } from '../../utils/log';

/** Purges the device whenever the server reports a new set of channels, including at each app start. */
export default function RevokedChannelPurger() {
  const dispatch = useDispatch();
  const memberId = useMe().id;
  const { docs: channels, status } = useChannels();
  // Serialized, so that a new message in a channel does not run the effect again.
  const serializedHistoryStarts = JSON.stringify(
    Object.fromEntries(channels.map((channel) => [channel.id, getHistoryStart(channel, memberId)])),
  );

  useEffect(() => {
    if (status !== 'live') return;
    dispatch(purgeRevokedChannels(JSON.parse(serializedHistoryStarts))).catch(
      logFailure('Purging revoked channels'),
    );
  }, [dispatch, serializedHistoryStarts, status]);
  return null;
}
