import { queryDigest, queryDigestsByMember } from '@porchlight/core/queries/digests';
import { useMe } from './useFamily';
import useLive from './useLive';

const DIGESTS_PAGE_SIZE = 10;

export const useDigests = () => useLive(queryDigestsByMember(useMe().id), { pageSize: DIGESTS_PAGE_SIZE });

/** Returns the feed of one digest. While it is loading or offline, the copy in the cached list is used. */
export function useDigest(digestId) {
  const feed = useLive(queryDigest(digestId));
  const listedDigest = useDigests().docs.find(({ id }) => id === digestId);
  return feed.status === 'loading' && listedDigest ? { ...feed, status: 'cached', doc: listedDigest } : feed;
}
