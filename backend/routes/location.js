import * as z from 'zod';
import { isChannelMember } from '@porchlight/core/chat';
import { MEMBERS_MAX } from '@porchlight/core/family';
import { idField } from '@porchlight/core/fields';
import { ownedId } from '@porchlight/core/ids';
import {
  ACTIVE_SHARES_MAX,
  SHARE_MODES,
  TIMED_MODES,
  getInitialEndsAt,
  getSharePath,
  isShareLive,
} from '@porchlight/core/location';
import { queryPlacesByWatchedMember } from '@porchlight/core/queries/location';
import { refuseUnless } from '@porchlight/core/refusal';
import { resetUnauthorizedGeofences } from '../models/geofences.js';
import { listEligibleViewerIds, listLiveShares } from '../models/locationShares.js';

const START_RATE = { name: 'location.start', limit: 60, minutes: 60 };
const viewerIdsField = z.array(idField).max(MEMBERS_MAX);

const loadMembers = ({ family }, memberIds) =>
  family.getAll([...new Set(memberIds)].map((id) => `members/${id}`));

async function requireViewers(ctx, members) {
  const viewerIds = await listEligibleViewerIds(ctx, members);
  refuseUnless(viewerIds.length > 0, 'noViewers');
  return viewerIds;
}

async function createShare(ctx, { mode, members, channelId }) {
  const { db, family, uid, now } = ctx;
  const viewerIds = await requireViewers(ctx, members);
  // The trigger for the previous share may not have run yet, and movement between shares must not alert.
  await resetUnauthorizedGeofences(ctx, queryPlacesByWatchedMember(uid));

  const id = ownedId(uid, family.newId());
  const endsAt = getInitialEndsAt(mode, now);
  const fields = { sharerId: uid, viewerIds, mode, channelId, status: 'active' };
  await db.runTransaction(async (tx) => {
    const liveShares = await listLiveShares(ctx, uid, tx);
    refuseUnless(liveShares.length < ACTIVE_SHARES_MAX, 'tooManyShares', { limit: ACTIVE_SHARES_MAX });
    tx.create(family.ref(getSharePath(id)), {
      ...fields,
      startedAt: new Date(now),
      endsAt: new Date(endsAt),
    });
  });
  return { ...fields, id, startedAt: now, endsAt };
}

export default {
  'location.start': {
    access: 'member',
    input: z.object({ mode: z.enum(SHARE_MODES), viewerIds: viewerIdsField }),
    rate: START_RATE,
    run: async (ctx, { mode, viewerIds }) =>
      createShare(ctx, { mode, members: await loadMembers(ctx, viewerIds), channelId: null }),
  },

  'location.startInChannel': {
    access: 'member',
    permission: 'chat',
    input: z.object({ mode: z.enum(TIMED_MODES), channelId: idField }),
    rate: START_RATE,
    async run(ctx, { mode, channelId }) {
      const channel = await ctx.family.get(`channels/${channelId}`);
      refuseUnless(isChannelMember(channel, ctx.member), 'notFound');
      // Membership of a household channel also depends on each Member document.
      const listedMembers = await loadMembers(ctx, channel.memberIds);
      const members = listedMembers.filter((member) => isChannelMember(channel, member));
      return createShare(ctx, { mode, members, channelId });
    },
  },

  'location.setViewers': {
    access: 'member',
    input: z.object({ shareId: idField, viewerIds: viewerIdsField }),
    async run(ctx, { shareId, viewerIds: memberIds }) {
      const viewerIds = await requireViewers(ctx, await loadMembers(ctx, memberIds));
      await ctx.db.runTransaction(async (tx) => {
        const share = await ctx.family.get(getSharePath(shareId), tx);
        refuseUnless(share?.sharerId === ctx.uid, 'notFound');
        refuseUnless(isShareLive(share, ctx.now), 'shareEnded');
        tx.update(ctx.family.ref(getSharePath(shareId)), { viewerIds });
      });
    },
  },

  'location.getServerTime': {
    access: 'member',
    input: z.object({}),
    run: ({ now }) => ({ now }),
  },
};
