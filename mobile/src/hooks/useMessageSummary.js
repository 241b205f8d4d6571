import { t } from '../i18n';
import useBlockedIds from './useBlockedIds';
import { nameOf, useMe, useMembersById } from './useFamily';

/** Returns a function from a member id to their name, or to "You" for the signed-in member. */
export function useGetSenderName() {
  const myId = useMe().id;
  const membersById = useMembersById();
  return (memberId) => (memberId === myId ? t('chat.you') : nameOf(membersById[memberId]));
}

/** Returns one line of text for `preview`, a `buildMessagePreview` result, or null if there is none. */
export default function useMessageSummary(preview) {
  const myId = useMe().id;
  const blockedIds = useBlockedIds();
  const getSenderName = useGetSenderName();
  if (!preview) return null;

  const { kind, text, senderId, event, call } = preview;
  if (event) {
    const names = event.memberIds
      ?.map((id) => (id === myId ? t('audience.you') : getSenderName(id)))
      .join(', ');
    return t(`chat.event.${event.type}`, { actor: getSenderName(senderId), name: event.name, names });
  }
  if (call) return t(`chat.call.${call.kind}`, { context: senderId === myId ? undefined : call.outcome });
  if (blockedIds.includes(senderId)) return t('chat.kind.blocked');
  if (kind === 'text') return text;
  return [t(`chat.kind.${kind}`), text].filter(Boolean).join(' · ');
}
