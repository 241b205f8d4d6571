import { createContext, use, useEffect } from 'react';
import { useSelector } from 'react-redux';
import { can } from '@porchlight/core/permissions';
import { entitlementsOf } from '@porchlight/core/tiers';
import { t } from '../i18n';
import {
  DIRECTORY,
  selectActiveMembers,
  selectFamily,
  selectHouseholds,
  selectMembersById,
} from '../store/directory';
import useNow from './useNow';
import useRuntime from './useRuntime';

// A context, so that a member's screens never see a null while they are being taken down.
export const MeContext = createContext(null);

/** The signed-in person's Member document. */
export const useMe = () => use(MeContext);
export const useCan = (permission) => can(useMe(), permission);

export const useFamily = () => useSelector(selectFamily);
export const useHouseholds = () => useSelector(selectHouseholds);

/** Present members, by name. */
export const useMembers = () => useSelector(selectActiveMembers);

/** These two include former members. */
export const useMembersById = () => useSelector(selectMembersById);
export const useMember = (id) => useSelector((state) => selectMembersById(state)[id]);

export const nameOf = (member) =>
  member?.status === 'deleted' ? t('member.former') : (member?.displayName ?? '…');

export const useEntitlements = () => entitlementsOf(useMe(), useFamily(), useNow());

export function useOpenDirectory(familyId) {
  const { feeds } = useRuntime();
  useEffect(() => {
    const closers = familyId ? Object.values(DIRECTORY).map(feeds.open) : [];
    return () => closers.forEach((close) => close());
  }, [familyId, feeds]);
}
