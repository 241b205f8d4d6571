import { useMemo, useSyncExternalStore } from 'react';
import { useMe } from './useFamily';
import useRuntime from './useRuntime';

/**
 * Returns `{tree, ownPersonId, status, reason, retry}`. `tree` is the `buildTree` index of person summaries, or null
 * until it is loaded. `status` is loading, cached, live or failed, so the result can be passed to `FeedState`.
 */
export default function useTree() {
  const { treeStore } = useRuntime();
  const memberId = useMe().id;
  const state = useSyncExternalStore(treeStore.subscribe, treeStore.getState);
  return useMemo(() => {
    const ownPersonId = state.tree?.persons.find((person) => person.memberId === memberId)?.id ?? null;
    return { ...state, ownPersonId, retry: treeStore.retry };
  }, [memberId, state, treeStore]);
}
