import { useEffect } from 'react';
import { useMe } from '../../hooks/useFamily';
import useRuntime from '../../hooks/useRuntime';

/** Keeps the location tracker attached to the signed-in member. */
export default function TrackerConnector() {
  const { locationTracker } = useRuntime();
  const { id, familyId } = useMe();
  useEffect(() => locationTracker.attachMember({ id, familyId }), [locationTracker, id, familyId]);
  return null;
}
