import { DEFAULT_DIGEST_SETTINGS, getNextDigestTime } from '@porchlight/core/digest';
import { isActive } from '@porchlight/core/permissions';
import { getMemberTimeZone, getSettingsPath } from '../memberSettings.js';

// A schedule is `{dueAt, periodStart, scannedUntil}`. `periodStart` is the end of the member's last digest.
// `scannedUntil` also advances over empty periods, so that their activity is not read again.

export const getSchedulePath = (memberId) => `digestSchedules/${memberId}`;

export async function getDigestSettings({ family }, memberId, tx) {
  return { ...DEFAULT_DIGEST_SETTINGS, ...(await family.get(getSettingsPath(memberId, 'digest'), tx)) };
}

/** Creates, moves or deletes the member's schedule to match their current status, frequency and time zone. */
export function syncDigestSchedule(ctx, memberId) {
  const { db, family, now } = ctx;
  const schedulePath = getSchedulePath(memberId);
  return db.runTransaction(async (tx) => {
    const [member, schedule] = await family.getAll([`members/${memberId}`, schedulePath], tx);
    const { digestFrequency } = await getDigestSettings(ctx, memberId, tx);
    const timeZone = await getMemberTimeZone(ctx, memberId, tx);
    const dueAt = new Date(getNextDigestTime(digestFrequency, timeZone, now));

    if (!isActive(member)) {
      tx.delete(family.ref(schedulePath));
    } else if (!schedule) {
      const joinedAt = new Date(member.joinedAt ?? now);
      tx.create(family.ref(schedulePath), { dueAt, periodStart: joinedAt, scannedUntil: joinedAt });
    } else if (schedule.dueAt > now) {
      tx.update(family.ref(schedulePath), { dueAt });
    }
  });
}
