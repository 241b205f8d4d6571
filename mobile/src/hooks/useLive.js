import { useEffect, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { feedKey } from '../store/feeds';
import { withUnsent, writesFor } from '../store/overlay';
import { selectParcels } from '../store/slices/outbox';
import { selectFamilyId } from '../store/slices/session';
import useRuntime from './useRuntime';

const LOADING = { docs: [], status: 'loading', hasMore: false };

const selectParcelsFor = (state, entry) =>
  selectParcels(state).filter(
    (parcel) => entry && parcel.familyId === selectFamilyId(state) && writesFor(entry, parcel).length > 0,
  );

/**
 * Follows an entry of the query catalogue (or null for none): cached first, then live, with unsent writes applied.
 * `status` is loading, cached, live, denied or failed. Options: `pageSize`, and `cache: false` for what must not be
 * kept on the device.
 */
export default function useLive(entry, options) {
  const { feeds } = useRuntime();
  const key = entry ? feedKey(entry, options) : null;
  useEffect(() => (key ? feeds.open(key) : undefined), [feeds, key]);

  const feed = useSelector((state) => state.live[key] ?? LOADING);
  const parcels = useSelector((state) => selectParcelsFor(state, entry), shallowEqual);

  return useMemo(() => {
    const docs = withUnsent(feed.docs, JSON.parse(key)?.[0], parcels);
    return { ...feed, docs, doc: docs[0], loadMore: () => feeds.more(key), retry: () => feeds.restart(key) };
  }, [feed, feeds, key, parcels]);
}
