import * as z from 'zod';
import { ROLES } from '@porchlight/core/admin';
import { nameField } from '@porchlight/core/family';
import { idField } from '@porchlight/core/fields';
import { PERMISSIONS, can } from '@porchlight/core/permissions';
import { refuseUnless } from '@porchlight/core/refusal';
import { logAdminAction, runAdminTransaction } from '../models/adminActions.js';
import { endMembership, requireActiveMember, setMemberRole } from '../models/membership.js';

export default {
  'family.rename': {
    access: 'admin',
    input: z.object({ name: nameField }),
    run: (ctx, { name }) =>
      runAdminTransaction(ctx, async (tx) => {
        const family = await ctx.family.get('', tx);
        if (family.name === name) return;
        tx.update(ctx.family.ref(), { name });
        logAdminAction(ctx, tx, 'familyRenamed', { name });
      }),
  },

  'member.remove': {
    access: 'admin',
    input: z.object({ memberId: idField }),
    run(ctx, { memberId }) {
      refuseUnless(memberId !== ctx.uid, 'cannotRemoveSelf');
      return endMembership(ctx, memberId, 'removed');
    },
  },

  'member.setRole': {
    access: 'admin',
    input: z.object({ memberId: idField, role: z.enum(ROLES) }),
    run: (ctx, { memberId, role }) => setMemberRole(ctx, memberId, role),
  },

  'member.setPermission': {
    access: 'admin',
    input: z.object({ memberId: idField, permission: z.enum(PERMISSIONS), isAllowed: z.boolean() }),
    run: (ctx, { memberId, permission, isAllowed }) =>
      runAdminTransaction(ctx, async (tx) => {
        const member = await requireActiveMember(ctx, tx, memberId);
        if (can(member, permission) === isAllowed) return;
        tx.update(ctx.family.ref(`members/${memberId}`), { [`permissions.${permission}`]: isAllowed });
        logAdminAction(ctx, tx, isAllowed ? 'permissionGranted' : 'permissionRevoked', {
          memberId,
          permission,
        });
      }),
  },
};
