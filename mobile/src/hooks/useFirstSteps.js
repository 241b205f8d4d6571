import { queryAnyParentRelation } from '@porchlight/core/queries/admin';
import { queryMemberSettings } from '@porchlight/core/queries/settings';
import { queryPersonByMember } from '@porchlight/core/queries/tree';
import { DAY } from '@porchlight/core/time';
import { send } from '../store/act';
import { useIsAdmin } from './useAdmin';
import { useFamily, useMe, useMembers } from './useFamily';
import useLive from './useLive';
import useNow from './useNow';
import useThunk from './useThunk';
import { usePosts } from './useWall';

const NEW_FAMILY_MAX_AGE_MS = 30 * DAY;

const hasLoaded = (feed) => feed.status !== 'loading';

/** Returns `{isVisible, dismiss}`. The card is for the admins of a new family, until each dismisses it. */
export function useFirstStepsVisibility() {
  const settingsQuery = queryMemberSettings(useMe().id, 'firstSteps');
  const familyAgeMs = useNow() - (useFamily()?.createdAt ?? 0);
  const isEligible = useIsAdmin() && familyAgeMs < NEW_FAMILY_MAX_AGE_MS;
  const settings = useLive(isEligible ? settingsQuery : null);
  const path = settingsQuery.doc;
  const dismissal = useThunk(() =>
    send({ lane: path, slot: path, writes: [{ path, set: { isDismissed: true } }] }),
  );
  return {
    isVisible: isEligible && hasLoaded(settings) && !settings.doc?.isDismissed,
    dismiss: dismissal.run,
  };
}

/** Returns whether each step is complete, as `{invite, parents, post}`, or null while loading. */
export function useFirstStepsProgress() {
  const members = useMembers();
  const posts = usePosts('post');
  const person = useLive(queryPersonByMember(useMe().id));
  const parentRelations = useLive(person.doc ? queryAnyParentRelation(person.doc.id) : null);
  if (!hasLoaded(posts) || !hasLoaded(person)) return null;
  // An unfinished card stays mounted while the parents load, and a finished one never appears.
  const mayBeComplete = members.length > 1 && posts.docs.length > 0;
  if (mayBeComplete && person.doc && !hasLoaded(parentRelations)) return null;
  return {
    invite: members.length > 1,
    parents: parentRelations.docs.length > 0,
    post: posts.docs.length > 0,
  };
}
