import * as z from 'zod';
import { HOUSEHOLDS_MAX } from '@porchlight/core/admin';
import { nameField } from '@porchlight/core/family';
import { idField } from '@porchlight/core/fields';
import { allHouseholds } from '@porchlight/core/queries/family';
import { refuseUnless } from '@porchlight/core/refusal';
import { logAdminAction, runAdminTransaction } from '../models/adminActions.js';
import { answerRequest, assignHousehold, cancelRequest } from '../models/householdAssignment.js';
import { deleteHousehold, requireOpenHousehold } from '../models/households.js';

export default {
  'household.create': {
    access: 'admin',
    input: z.object({ name: nameField }),
    async run(ctx, { name }) {
      const { family } = ctx;
      const householdCount = await family.count(allHouseholds());
      refuseUnless(householdCount < HOUSEHOLDS_MAX, 'tooManyHouseholds', { limit: HOUSEHOLDS_MAX });
      const householdId = family.newId();
      await runAdminTransaction(ctx, (tx) => {
        tx.create(family.ref(`households/${householdId}`), { name, memberIds: [], archived: false });
        logAdminAction(ctx, tx, 'householdCreated', { name });
      });
      return { householdId };
    },
  },

  'household.rename': {
    access: 'admin',
    input: z.object({ householdId: idField, name: nameField }),
    run: (ctx, { householdId, name }) =>
      runAdminTransaction(ctx, async (tx) => {
        const household = await requireOpenHousehold(ctx, tx, householdId);
        if (household.name === name) return;
        tx.update(ctx.family.ref(`households/${householdId}`), { name });
        logAdminAction(ctx, tx, 'householdRenamed', { name, previousName: household.name });
      }),
  },

  'household.delete': {
    access: 'admin',
    input: z.object({ householdId: idField }),
    run: (ctx, { householdId }) =>
      runAdminTransaction(ctx, async (tx) => {
        const household = await requireOpenHousehold(ctx, tx, householdId);
        await deleteHousehold(ctx, tx, household);
        logAdminAction(ctx, tx, 'householdDeleted', { name: household.name });
      }),
  },

  'household.assign': {
    access: 'admin',
    input: z.object({ memberId: idField, householdId: idField.nullable() }),
    run: assignHousehold,
  },

  'household.answerRequest': {
    access: 'member',
    input: z.object({ memberId: idField, isAccepted: z.boolean() }),
    run: answerRequest,
  },

  'household.cancelRequest': {
    access: 'admin',
    input: z.object({ memberId: idField }),
    run: cancelRequest,
  },
};
