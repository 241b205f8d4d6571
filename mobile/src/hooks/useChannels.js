import { useMemo } from 'react';
import { isChannelMember } from '@porchlight/core/chat';
import { queryChannelsByMember } from '@porchlight/core/queries/chat';
import { useMe } from './useFamily';
import useLive from './useLive';

/** Returns the live feed of the signed-in member's channels. */
export function useChannels() {
  const me = useMe();
  const feed = useLive(queryChannelsByMember(me.id));
  return useMemo(
    () => ({ ...feed, docs: feed.docs.filter((channel) => isChannelMember(channel, me)) }),
    [feed, me],
  );
}

/** Returns `{channel, feed}`. `channel` is undefined while loading, and if the member is not in it. */
export function useChannel(channelId) {
  const feed = useChannels();
  return { channel: feed.docs.find((channel) => channel.id === channelId), feed };
}
