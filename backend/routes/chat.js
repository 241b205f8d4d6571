import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { getGroupOwnerId, isCustomGroup } from '@porchlight/core/chat';
import { groupMembersField, groupNameSchema, newGroupSchema } from '@porchlight/core/chatSchemas';
import { idField } from '@porchlight/core/fields';
import { refuseUnless } from '@porchlight/core/refusal';
import { cleanUpAfterDeparture, removeChannelMember } from '../models/channelMembership.js';
import {
  createServerMessage,
  ensureDirectChannel,
  requireChannel,
  requireReachableMembers,
} from '../models/channels.js';

/** Adds a message to `tx` that tells the group what the caller changed. */
function recordGroupEvent(ctx, tx, channelId, event) {
  createServerMessage(ctx, tx, { channelId, id: ctx.family.newId(), senderId: ctx.uid, event });
}

/** Runs `update(tx, channel)` in a transaction. Throws unless `channelId` is a custom group that the caller is in. */
function updateGroup(ctx, channelId, update) {
  return ctx.db.runTransaction(async (tx) => {
    const channel = await requireChannel(ctx, channelId, tx);
    refuseUnless(isCustomGroup(channel), 'chatNotEditable');
    await update(tx, channel);
  });
}

const excludeIds = (ids, excludedIds) => [...new Set(ids)].filter((id) => !excludedIds.includes(id));

async function removeFromGroup(ctx, channelId, memberId) {
  const isLeaving = memberId === ctx.uid;
  await updateGroup(ctx, channelId, (tx, channel) => {
    refuseUnless(isLeaving || getGroupOwnerId(channel) === ctx.uid, 'chatOwnerOnly');
    if (!channel.memberIds.includes(memberId)) return;
    removeChannelMember(ctx, tx, channelId, memberId);
    recordGroupEvent(
      ctx,
      tx,
      channelId,
      isLeaving ? { type: 'left' } : { type: 'removed', memberIds: [memberId] },
    );
  });
  await cleanUpAfterDeparture(ctx, channelId, memberId);
}

export default {
  'channel.openDirect': {
    access: 'member',
    permission: 'chat',
    input: z.object({ memberId: idField }),
    run: async (ctx, { memberId }) => ({ channelId: (await ensureDirectChannel(ctx, memberId)).id }),
  },

  'channel.createGroup': {
    access: 'member',
    permission: 'chat',
    input: newGroupSchema,
    rate: { limit: 100, minutes: 24 * 60 },
    async run(ctx, { name, memberIds }) {
      const otherIds = excludeIds(memberIds, [ctx.uid]);
      refuseUnless(otherIds.length > 0, 'chatNeedsMembers');
      await requireReachableMembers(ctx, otherIds);
      const channelId = ctx.family.newId();
      const batch = ctx.db.batch();
      batch.create(ctx.family.ref(`channels/${channelId}`), {
        type: 'group',
        name,
        memberIds: [ctx.uid, ...otherIds],
        createdBy: ctx.uid,
        createdAt: new Date(ctx.now),
      });
      recordGroupEvent(ctx, batch, channelId, { type: 'created', name });
      await batch.commit();
      return { channelId };
    },
  },

  'channel.rename': {
    access: 'member',
    permission: 'chat',
    input: groupNameSchema.extend({ channelId: idField }),
    run: (ctx, { channelId, name }) =>
      updateGroup(ctx, channelId, (tx, channel) => {
        if (channel.name === name) return;
        tx.update(ctx.family.ref(`channels/${channelId}`), { name });
        recordGroupEvent(ctx, tx, channelId, { type: 'renamed', name });
      }),
  },

  'channel.addMembers': {
    access: 'member',
    permission: 'chat',
    input: z.object({ channelId: idField, memberIds: groupMembersField }),
    run: (ctx, { channelId, memberIds }) =>
      updateGroup(ctx, channelId, async (tx, channel) => {
        const addedIds = excludeIds(memberIds, channel.memberIds);
        if (addedIds.length === 0) return;
        await requireReachableMembers(ctx, addedIds);
        const historyStartAt = Object.fromEntries(addedIds.map((id) => [id, FieldValue.serverTimestamp()]));
        tx.set(
          ctx.family.ref(`channels/${channelId}`),
          // The preview is cleared because it quotes a message from before `historyStartAt`.
          { memberIds: [...channel.memberIds, ...addedIds], historyStartAt, lastMessage: null },
          { merge: true },
        );
        recordGroupEvent(ctx, tx, channelId, { type: 'added', memberIds: addedIds });
      }),
  },

  'channel.removeMember': {
    access: 'member',
    permission: 'chat',
    input: z.object({ channelId: idField, memberId: idField }),
    run: (ctx, { channelId, memberId }) => removeFromGroup(ctx, channelId, memberId),
  },

  'channel.leave': {
    access: 'member',
    input: z.object({ channelId: idField }),
    run: (ctx, { channelId }) => removeFromGroup(ctx, channelId, ctx.uid),
  },
};
