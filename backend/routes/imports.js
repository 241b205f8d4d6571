import * as z from 'zod';
import { MEMBERS_MAX } from '@porchlight/core/family';
import { idField } from '@porchlight/core/fields';
import { CODE_PAGES, GEDCOM_MAX_PEOPLE } from '@porchlight/core/gedcom';
import { inviteeNameField } from '@porchlight/core/imports';
import { addressField, regionField } from '@porchlight/core/signIn';
import { HANDOFF_LIFETIME_MS, consumeHandoffCode, createHandoffCode } from '../models/handoffCodes.js';
import { cancelImport, createImport, previewImport, startImport } from '../models/imports/gedcomImport.js';
import { importGroup, sendGroupInvite } from '../models/imports/groupImport.js';
import { createTreeExport } from '../models/imports/treeExport.js';
import { previewUndo, undoImport } from '../models/imports/undo.js';

const HANDOFF_FAILURE_RATE = { name: 'handoff failures', limit: 20, minutes: 60, failuresOnly: true };
const CODE_PAGE_IDS = CODE_PAGES.map(({ id }) => id);

const importInput = z.object({ importId: idField });
const handoffInput = z.object({ code: z.string().max(100) });
// GEDCOM ids are arbitrary text, so `idField` does not apply.
const recordIdField = z.string().max(300);
const mergeSchema = z.object({
  personId: recordIdField,
  otherId: recordIdField,
  where: z.enum(['file', 'tree']),
});
const inviteeSchema = z.object({
  name: inviteeNameField,
  address: addressField.nullish(),
  personId: idField.nullish(),
});

export default {
  'import.create': {
    access: 'admin',
    input: z.object({ fileName: z.string().min(1).max(1000), bytes: z.int().nonnegative() }),
    rate: { limit: 100, minutes: 60 },
    run: createImport,
  },
  'import.preview': {
    access: 'admin',
    input: importInput.extend({ codePage: z.enum(CODE_PAGE_IDS, 'gedcomUnknownCodePage').nullish() }),
    rate: { limit: 200, minutes: 60 },
    run: previewImport,
  },
  'import.start': {
    access: 'admin',
    permission: 'editTree',
    input: importInput.extend({ merges: z.array(mergeSchema).max(GEDCOM_MAX_PEOPLE).default([]) }),
    run: startImport,
  },
  'import.cancel': { access: 'admin', input: importInput, run: cancelImport },
  'import.previewUndo': {
    access: 'admin',
    input: importInput,
    rate: { limit: 200, minutes: 60 },
    run: previewUndo,
  },
  'import.undo': { access: 'admin', permission: 'editTree', input: importInput, run: undoImport },

  'tree.export': {
    access: 'member',
    input: z.object({}),
    rate: { limit: 30, minutes: 60 },
    run: createTreeExport,
  },

  'groupImport.create': {
    access: 'admin',
    permission: 'editTree',
    input: importInput.extend({
      people: z.array(inviteeSchema).min(1).max(MEMBERS_MAX, 'tooManyInvitees'),
      region: regionField,
    }),
    rate: { limit: 30, minutes: 24 * 60 },
    run: importGroup,
  },
  'groupImport.sendInvite': {
    access: 'admin',
    input: importInput.extend({ inviteId: idField }),
    rate: { name: 'invite.send', limit: MEMBERS_MAX, minutes: 24 * 60 },
    run: sendGroupInvite,
  },

  'handoff.create': {
    access: 'account',
    input: z.object({}),
    rate: { limit: 30, minutes: 60 },
    async run(ctx) {
      const { uid, authTime, now } = ctx;
      return { code: await createHandoffCode(ctx, { uid, authTime, expiresAt: now + HANDOFF_LIFETIME_MS }) };
    },
  },
  // Exchanges the code from the URL for one that only the page's memory holds while the user confirms the account.
  'handoff.open': {
    access: 'anyone',
    input: handoffInput,
    rate: HANDOFF_FAILURE_RATE,
    async run(ctx, { code }) {
      const handoff = await consumeHandoffCode(ctx, code);
      return { uid: handoff.uid, address: handoff.address, code: await createHandoffCode(ctx, handoff) };
    },
  },
  'handoff.redeem': {
    access: 'anyone',
    input: handoffInput,
    rate: HANDOFF_FAILURE_RATE,
    async run(ctx, { code }) {
      const { uid } = await consumeHandoffCode(ctx, code);
      // The claim marks a session whose `auth_time` is not proof of a recently entered code or password.
      return { token: await ctx.auth.createCustomToken(uid, { isHandoff: true }) };
    },
  },
};
