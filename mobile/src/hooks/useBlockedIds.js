import { useMemo } from 'react';
import { queryBlocksByMember } from '@porchlight/core/queries/blocks';
import { useMe } from './useFamily';
import useLive from './useLive';

/** Returns the ids of the members that the signed-in member has blocked. */
export default function useBlockedIds() {
  const { docs } = useLive(queryBlocksByMember(useMe().id));
  return useMemo(() => docs.map((block) => block.id), [docs]);
}
