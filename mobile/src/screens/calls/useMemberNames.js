import { nameOf, useMembersById } from '../../hooks/useFamily';

/** Returns the display names of `memberIds`, separated by commas. */
export default function useMemberNames(memberIds) {
  const membersById = useMembersById();
  return memberIds.map((memberId) => nameOf(membersById[memberId])).join(', ');
}
