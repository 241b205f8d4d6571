import { useRef, useState } from 'react';
import { can } from '@porchlight/core/permissions';
import { setMemberPermission } from '../store/admin';
import useThunk from './useThunk';

/**
 * Returns `[isAllowed, setAllowed]` for one permission of `member`. The value updates optimistically, and rolls back
 * with an error toast if the server refuses.
 */
export default function usePermissionToggle(member, permission) {
  const save = useThunk(setMemberPermission);
  const [optimisticChange, setOptimisticChange] = useState(null);
  const lastRequest = useRef(null);
  const storedValue = can(member, permission);

  // The reply can arrive before the snapshot, so the optimistic value is kept until the two agree.
  if (optimisticChange?.isSaved && optimisticChange.value === storedValue) setOptimisticChange(null);

  async function saveAfter(previousRequest, change) {
    await previousRequest;
    const isSaved = await save.run(member.id, permission, change.value);
    const settledChange = isSaved ? { ...change, isSaved } : null;
    setOptimisticChange((latestChange) => (latestChange === change ? settledChange : latestChange));
  }

  function setAllowed(value) {
    const change = { value, isSaved: false };
    setOptimisticChange(change);
    // Requests are serialized so that rapid toggles reach the server in order.
    lastRequest.current = saveAfter(lastRequest.current, change);
  }

  return [optimisticChange?.value ?? storedValue, setAllowed];
}
