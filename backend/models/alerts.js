import { hash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import {
  ALERT_BODY_MAX,
  ALERT_KINDS,
  ALERT_RETENTION_MS,
  ALERT_TITLE_MAX,
  getQuietHoursEnd,
} from '@porchlight/core/alerts';
import { isActive } from '@porchlight/core/permissions';
import { queryAlertsBySource } from '@porchlight/core/queries/alerts';
import { excerpt } from '@porchlight/core/text';
import { deleteDocuments } from '../lib/batches.js';
import { runAll } from '../lib/runAll.js';
import { listBlockedMemberIds } from './blocks.js';
import { getMemberTimeZone, loadRecipients } from './memberSettings.js';
import { pushToMembers } from './pushTokens.js';

// A digest reads Wall and chat activity from the source documents, so only these kinds are stored for it.
const KINDS_HELD_FOR_DIGEST = ['call', 'place', 'request', 'plan', 'help'];

const hashKey = (key) => hash('sha256', key).slice(0, 32);

export const getAlertPath = (memberId, alertId) => `members/${memberId}/alerts/${alertId}`;

/** Returns the paths of the document at `path` and its ancestors: 'a/1/b/2' gives ['a/1', 'a/1/b/2']. */
function listPathPrefixes(path) {
  const segments = path.split('/');
  return Array.from({ length: segments.length / 2 }, (_, index) =>
    segments.slice(0, 2 * index + 2).join('/'),
  );
}

function acceptsKind(notifications, kind) {
  const mode = notifications[kind];
  return mode === 'instant' || (mode === 'digest' && KINDS_HELD_FOR_DIGEST.includes(kind));
}

/** Returns the end of the recipient's current quiet hours, or null. Reads the time zone only if they are enabled. */
async function loadQuietHoursEnd(ctx, { member, notifications }) {
  if (!notifications.quietHoursEnabled) return null;
  return getQuietHoursEnd(notifications, await getMemberTimeZone(ctx, member.id), ctx.now);
}

/** Returns `{member, delivery, quietUntil}` for each recipient who should receive the alert. */
async function selectRecipients(ctx, { recipientIds, actorId, kind }) {
  const memberIds = [...new Set(recipientIds)].filter((memberId) => memberId !== actorId);
  const candidates = (await loadRecipients(ctx, memberIds)).filter(
    ({ member, notifications }) => isActive(member) && acceptsKind(notifications, kind),
  );
  if (candidates.length === 0) return [];
  const blockedIds = actorId === null ? new Set() : await listBlockedMemberIds(ctx, actorId);
  const recipients = candidates.filter(({ member }) => !blockedIds.has(member.id));
  return runAll(recipients, async (recipient) => ({
    member: recipient.member,
    delivery: recipient.notifications[kind],
    quietUntil: await loadQuietHoursEnd(ctx, recipient),
  }));
}

function buildRecipientFields({ member, delivery, quietUntil }) {
  const isInstant = delivery === 'instant';
  return {
    memberId: member.id,
    delivery,
    unreadCount: isInstant ? FieldValue.increment(1) : 0,
    pushAt: isInstant && quietUntil ? new Date(quietUntil) : FieldValue.delete(),
  };
}

/** Sets `isSuperseded` on each recipient whose row shows an event after `occurredAt`, or omits them if it is read. */
async function markSupersededRecipients({ family }, alertId, occurredAt, recipients) {
  const rows = await family.getAll(recipients.map(({ member }) => getAlertPath(member.id, alertId)));
  return recipients.flatMap((recipient, index) => {
    if ((rows[index]?.occurredAt ?? 0) <= occurredAt) return [recipient];
    return rows[index].unreadCount > 0 ? [{ ...recipient, isSuperseded: true }] : [];
  });
}

/**
 * Writes `alert` for the recipients who have not had its event yet, and returns them. The transaction reads only
 * the event's record, so concurrent events that share an inbox row do not conflict.
 */
function storeAlert({ db, family }, alertId, alert, recipients) {
  const eventPath = `alertEvents/${hashKey(alert.eventId)}`;
  return db.runTransaction(async (tx) => {
    const notifiedIds = (await family.get(eventPath, tx))?.recipientIds ?? [];
    const newRecipients = recipients.filter(({ member }) => !notifiedIds.includes(member.id));
    for (const recipient of newRecipients) {
      const alertRef = family.ref(getAlertPath(recipient.member.id, alertId));
      const fields = recipient.isSuperseded
        ? { unreadCount: FieldValue.increment(1) }
        : { ...alert, ...buildRecipientFields(recipient) };
      tx.set(alertRef, fields, { merge: true });
    }
    tx.set(family.ref(eventPath), {
      recipientIds: [...notifiedIds, ...newRecipients.map(({ member }) => member.id)],
      expiresAt: alert.expiresAt,
    });
    return newRecipients;
  });
}

/**
 * Alerts `recipientIds` to one event, at most once per `id` and recipient, and returns the ids newly alerted.
 * The caller passes only members who may see the event. `actorId`, inactive members, blocks, notification
 * settings and quiet hours are applied here.
 *
 * `link` is the app path that the alert opens, and `sourcePath` is the document that it describes. Events with
 * the same `groupKey` share one inbox row; chat events are grouped by `link` by default. If
 * `hasLaterEvent`, a row that already shows an event after `occurredAt` only counts this one.
 */
export async function notifyMembers(ctx, event) {
  const { id, kind, recipientIds, link, actorId = null, sourcePath = null, occurredAt = ctx.now } = event;
  if (!ALERT_KINDS.includes(kind)) throw new Error(`Unknown alert kind "${kind}".`);
  const recipients = await selectRecipients(ctx, { recipientIds, actorId, kind });
  if (recipients.length === 0) return [];

  const alertId = hashKey(event.groupKey ?? (kind === 'chat' ? link : id));
  const content = {
    kind,
    link,
    title: excerpt(event.title, ALERT_TITLE_MAX),
    body: excerpt(event.body ?? '', ALERT_BODY_MAX),
  };
  const alert = {
    ...content,
    eventId: id,
    familyId: ctx.family.id,
    actorId,
    sourcePath,
    sourcePaths: sourcePath ? listPathPrefixes(sourcePath) : [],
    occurredAt: new Date(occurredAt),
    createdAt: new Date(ctx.now),
    expiresAt: new Date(ctx.now + ALERT_RETENTION_MS),
  };
  const currentRecipients = event.hasLaterEvent
    ? await markSupersededRecipients(ctx, alertId, occurredAt, recipients)
    : recipients;
  const newRecipients = await storeAlert(ctx, alertId, alert, currentRecipients);
  const membersToPush = newRecipients
    .filter(
      ({ delivery, quietUntil, isSuperseded }) => delivery === 'instant' && !quietUntil && !isSuperseded,
    )
    .map(({ member }) => member);
  await pushToMembers(ctx, membersToPush, { ...content, collapseKey: alertId });
  return newRecipients.map(({ member }) => member.id);
}

export function deleteAlerts({ db, family }, alerts) {
  const refs = alerts.map(({ memberId, id }) => family.ref(getAlertPath(memberId, id)));
  return deleteDocuments(db, refs);
}

/** Returns the alerts, in every inbox, about the document at `sourcePath` or any document below it. */
export const listAlertsBySource = ({ family }, sourcePath) =>
  family.list(queryAlertsBySource(family.id, sourcePath));

/** Deletes the alerts that `listAlertsBySource` returns; with `memberIds`, only from those members' inboxes. */
export async function deleteAlertsBySource(ctx, sourcePath, memberIds) {
  const alerts = await listAlertsBySource(ctx, sourcePath);
  await deleteAlerts(ctx, memberIds ? alerts.filter(({ memberId }) => memberIds.includes(memberId)) : alerts);
}
