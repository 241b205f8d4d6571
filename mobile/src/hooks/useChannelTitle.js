import { useCallback } from 'react';
import { FAMILY_CHANNEL_ID, getOtherMemberId } from '@porchlight/core/chat';
import { t } from '../i18n';
import { nameOf, useFamily, useHouseholds, useMe, useMembersById } from './useFamily';

/** Returns a function from a channel to its title: the other member's, the family's, the household's or its own name. */
export function useGetChannelTitle() {
  const myId = useMe().id;
  const family = useFamily();
  const households = useHouseholds();
  const membersById = useMembersById();
  return useCallback(
    (channel) => {
      if (channel.type === 'direct') return nameOf(membersById[getOtherMemberId(channel, myId)]);
      if (channel.id === FAMILY_CHANNEL_ID) return family?.name ?? t('chat.wholeFamily');
      if (!channel.householdId) return channel.name;
      return households.find(({ id }) => id === channel.householdId)?.name ?? t('chat.household');
    },
    [family, households, membersById, myId],
  );
}

export default function useChannelTitle(channel) {
  const getChannelTitle = useGetChannelTitle();
  return getChannelTitle(channel);
}
