import * as z from 'zod';
import { MEMBERS_MAX, inviteCodeField, nameField } from '@porchlight/core/family';
import { idField } from '@porchlight/core/fields';
import { activeMembers } from '@porchlight/core/queries/family';
import { refuseUnless } from '@porchlight/core/refusal';
import { addressField, regionField } from '@porchlight/core/signIn';
import { inFamily } from '../lib/context.js';
import { logAdminAction, runAdminTransaction } from '../models/adminActions.js';
import { createInvite, findInvite, requireUsable, sendInvite } from '../models/invites.js';
import { enrollMember } from '../models/membership.js';

const GUESSING = { name: 'invite guesses', limit: 20, minutes: 60, failuresOnly: true };

// Someone who was removed cannot come back through a link that is still going round.
const mayReturn = (former, invite) =>
  former?.status !== 'removed' || (!invite.shared && invite.createdAt > former.endedAt);

export default {
  'family.create': {
    access: 'account',
    input: z.object({ name: nameField, displayName: nameField }),
    rate: { limit: 10, minutes: 24 * 60 },
    run(base, { name, displayName }) {
      const ctx = inFamily(base, base.root.newId());
      return enrollMember(ctx, { displayName, role: 'admin' }, (tx) => {
        const createdAt = new Date(ctx.now);
        tx.create(ctx.family.ref(), { name, createdAt, planTier: 'free', planPayerId: null, plans: [] });
        tx.create(ctx.family.ref('usage/storage'), { usedBytes: 0 });
      });
    },
  },

  'invite.create': {
    access: 'admin',
    input: z.object({
      shared: z.boolean().optional(),
      inviteeName: nameField.nullish(),
      personId: idField.nullish(),
    }),
    rate: { limit: 500, minutes: 24 * 60 },
    run: createInvite,
  },

  'invite.revoke': {
    access: 'admin',
    input: z.object({ inviteId: idField }),
    run: (ctx, { inviteId }) =>
      runAdminTransaction(ctx, async (tx) => {
        const invite = await ctx.family.get(`invites/${inviteId}`, tx);
        refuseUnless(invite, 'notFound');
        refuseUnless(invite.status !== 'used', 'inviteAlreadyRedeemed');
        if (invite.status === 'revoked') return;
        tx.update(ctx.family.ref(`invites/${inviteId}`), { status: 'revoked' });
        logAdminAction(ctx, tx, 'inviteRevoked');
      }),
  },

  // The address is not stored, because other admins can read the invite.
  'invite.send': {
    access: 'admin',
    input: z.object({ inviteId: idField, address: addressField, region: regionField }),
    rate: { limit: MEMBERS_MAX, minutes: 24 * 60 },
    run: sendInvite,
  },

  'invite.preview': {
    access: 'anyone',
    input: z.object({ code: inviteCodeField }),
    rate: GUESSING,
    async run(ctx, { code }) {
      const invite = await findInvite(ctx, code);
      const [family, inviter] = await inFamily(ctx, invite.familyId).family.getAll([
        '',
        `members/${invite.createdBy}`,
      ]);
      return {
        code,
        familyName: family.name,
        inviterName: inviter.displayName,
        inviteeName: invite.inviteeName,
      };
    },
  },

  'invite.redeem': {
    access: 'account',
    input: z.object({ code: inviteCodeField, displayName: nameField }),
    rate: GUESSING,
    async run(base, { code, displayName }) {
      const { id, familyId, personId } = await findInvite(base, code);
      const ctx = inFamily(base, familyId);
      const { family, now } = ctx;
      const fields = { displayName, role: 'member', invitedAsPersonId: personId };
      return enrollMember(ctx, fields, async (tx, formerMember) => {
        const invite = await family.get(`invites/${id}`, tx);
        requireUsable(invite, now);
        refuseUnless(mayReturn(formerMember, invite), 'needsPersonalInvite');
        refuseUnless((await family.count(activeMembers())) < MEMBERS_MAX, 'familyFull', {
          limit: MEMBERS_MAX,
        });
        const usesLeft = invite.usesLeft - 1;
        tx.update(family.ref(`invites/${id}`), { usesLeft, status: usesLeft > 0 ? 'open' : 'used' });
      });
    },
  },
};
