import { DEFAULT_NOTIFICATION_SETTINGS, resolveTimeZone } from '@porchlight/core/alerts';
import { queryMemberSettings } from '@porchlight/core/queries/settings';

export const getSettingsPath = (memberId, name) => queryMemberSettings(memberId, name).doc;

/** Returns the IANA time zone that the member's app last reported, or 'UTC' if it has reported none. */
export async function getMemberTimeZone({ family }, memberId, tx) {
  const settings = await family.get(getSettingsPath(memberId, 'timeZone'), tx);
  return resolveTimeZone(settings?.timeZone);
}

/** Returns `{member, notifications}` for each of `memberIds`. `member` is null for an unknown id. */
export async function loadRecipients({ family }, memberIds, tx) {
  const loadAll = (getPath) => family.getAll(memberIds.map(getPath), tx);
  const [members, notificationSettings] = await Promise.all([
    loadAll((memberId) => `members/${memberId}`),
    loadAll((memberId) => getSettingsPath(memberId, 'notifications')),
  ]);
  return members.map((member, index) => ({
    member,
    notifications: { ...DEFAULT_NOTIFICATION_SETTINGS, ...notificationSettings[index] },
  }));
}
