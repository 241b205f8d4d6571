import Avatar from '../../components/Avatar';
import { useMember } from '../../hooks/useFamily';
import { formatPersonName } from '../../utils/persons';

/** Returns `{holder, photoId}` for the person's own photo, falling back to their linked member's. */
export function usePersonPhoto(person) {
  const member = useMember(person.memberId);
  if (person.photoId || !member) return { holder: `persons/${person.id}`, photoId: person.photoId };
  return { holder: `members/${member.id}`, photoId: member.photoId };
}

export default function PersonAvatar({ person, ...props }) {
  const photo = usePersonPhoto(person);
  return <Avatar name={person.unknown ? '?' : formatPersonName(person)} {...photo} {...props} />;
}
