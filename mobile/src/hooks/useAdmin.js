import { useState } from 'react';
import { useSelector } from 'react-redux';
import { isAdmin } from '@porchlight/core/permissions';
import {
  queryAdminLog,
  queryHouseholdRequests,
  queryInviteById,
  queryOpenInvites,
} from '@porchlight/core/queries/admin';
import { allHouseholds, allMembers } from '@porchlight/core/queries/family';
import { selectHouseholds } from '../store/directory';
import { useMe } from './useFamily';
import useLive from './useLive';

const PAGE_SIZE = 30;

export const useIsAdmin = () => isAdmin(useMe());

// These two share the directory's listeners; they add its loading and error status.
export const useMembersFeed = () => useLive(allMembers());
export function useOpenHouseholds() {
  const feed = useLive(allHouseholds());
  return { ...feed, docs: feed.docs.filter((household) => !household.archived) };
}

/** Returns the household, or undefined if `householdId` is null, unknown or archived. */
export const useHousehold = (householdId) =>
  useSelector((state) => selectHouseholds(state).find(({ id, archived }) => id === householdId && !archived));

export const useHouseholdRequests = () => useLive(queryHouseholdRequests()).docs;

export const useAdminLog = () => useLive(queryAdminLog(), { pageSize: PAGE_SIZE });

// Invite codes grant access to the family, so they are never written to the device cache.
export const useInvite = (inviteId) => useLive(queryInviteById(inviteId), { cache: false });
export function useOpenInvites() {
  const [mountedAt] = useState(Date.now);
  return useLive(queryOpenInvites(mountedAt), { pageSize: PAGE_SIZE, cache: false });
}
