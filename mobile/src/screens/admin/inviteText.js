import { t } from '../../i18n';
import { formatDate } from '../../utils/format';

export function formatInviteTitle({ shared, inviteeName }) {
  if (shared) return t('invites.sharedTitle');
  return inviteeName ? t('invites.namedTitle', { name: inviteeName }) : t('invites.personalTitle');
}

export function formatInviteStatus({ shared, usesLeft, expiresAt }) {
  const date = formatDate(expiresAt);
  return shared
    ? t('invites.sharedStatus', { count: usesLeft, date })
    : t('invites.personalStatus', { date });
}
