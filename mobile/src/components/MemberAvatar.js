import { nameOf, useMember } from '../hooks/useFamily';
import Avatar from './Avatar';

export default function MemberAvatar({ memberId, ...props }) {
  const member = useMember(memberId);
  return <Avatar name={nameOf(member)} holder={`members/${memberId}`} photoId={member?.photoId} {...props} />;
}
