import { useMe } from '../../hooks/useFamily';
import useSelectableMembers from '../../hooks/useSelectableMembers';

/** Returns the selectable members except the signed-in member. */
export default function useOtherMembers() {
  const { id: myId } = useMe();
  return useSelectableMembers().filter(({ id }) => id !== myId);
}
