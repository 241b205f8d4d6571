import * as z from 'zod';
import { idField } from '@porchlight/core/fields';
import { refuseUnless } from '@porchlight/core/refusal';
import { PARENT_KINDS, SPOUSE_KINDS } from '@porchlight/core/tree';
import { getProfile, mergeProfiles, profileSchema } from '@porchlight/core/tree/person';
import { answerClaim, claimPerson, syncMemberPerson, unlinkMember } from '../models/tree/memberLinks.js';
import { createProfile, deleteProfile, updateProfile } from '../models/tree/profiles.js';
import { addChild, addParents, addPartner, addSibling } from '../models/tree/relatives.js';
import { runUndoableEdit, undoEdit } from '../models/tree/undo.js';

const relativeField = z
  .object({ personId: idField.optional(), profile: profileSchema.optional() })
  .refine(({ personId, profile }) => Boolean(personId) !== Boolean(profile));
const parentKindField = z.enum(PARENT_KINDS).default('birth');
const spouseKindField = z.enum(SPOUSE_KINDS);

/** Declares an undoable action. `applyEdit(ctx, draft, input)` makes its changes on a `TreeDraft`. */
function defineEdit(inputFields, applyEdit, { permission = 'editTree' } = {}) {
  return {
    access: 'member',
    permission,
    input: z.object({ editId: idField, ...inputFields }),
    run: (ctx, input) => runUndoableEdit(ctx, input.editId, (draft) => applyEdit(ctx, draft, input)),
  };
}

/** `base` is the profile that the form was opened with. A conflict returns the stored profile as `values.current`. */
async function updatePerson(ctx, draft, { personId, base, edited }) {
  const current = getProfile(await draft.getPerson(personId));
  const { profile, conflicts } = mergeProfiles({ base: getProfile(base), edited, current });
  refuseUnless(conflicts.length === 0, 'profileConflict', { conflicts, current });
  await updateProfile(ctx, draft, personId, profile);
}

function setRelationKind(_ctx, draft, { relationId, kind }) {
  const relation = draft.findRelation(relationId);
  refuseUnless(relation, 'relationGone');
  refuseUnless((relation.type === 'parent' ? PARENT_KINDS : SPOUSE_KINDS).includes(kind), 'badInput');
  draft.setRelation({ ...relation, kind });
}

function deleteRelation(_ctx, draft, { relationId }) {
  refuseUnless(draft.findRelation(relationId), 'relationGone');
  draft.deleteRelation(relationId);
}

export default {
  'tree.addPerson': defineEdit({ profile: profileSchema }, (ctx, draft, { profile }) =>
    createProfile(ctx, draft, profile),
  ),
  'tree.addParents': defineEdit(
    {
      personId: idField,
      relatives: z.array(relativeField).min(1, 'parentRequired').max(2),
      kind: parentKindField,
      unionKind: spouseKindField.nullish(),
    },
    addParents,
  ),
  'tree.addPartner': defineEdit(
    { personId: idField, relative: relativeField, kind: spouseKindField.default('married') },
    addPartner,
  ),
  'tree.addChild': defineEdit(
    { personId: idField, relative: relativeField, kind: parentKindField, otherParentId: idField.nullish() },
    addChild,
  ),
  'tree.addSibling': defineEdit(
    {
      personId: idField,
      relative: relativeField,
      kind: parentKindField,
      parentIds: z.array(idField).max(50).default([]),
    },
    addSibling,
  ),
  // Members may edit their own profile without `editTree`, so `updateProfile` checks access.
  'tree.updatePerson': defineEdit(
    { personId: idField, base: z.record(z.string(), z.unknown()), edited: profileSchema },
    updatePerson,
    { permission: null },
  ),
  'tree.deletePerson': defineEdit({ personId: idField }, (ctx, draft, { personId }) =>
    deleteProfile(ctx, draft, personId),
  ),
  'tree.setRelationKind': defineEdit({ relationId: idField, kind: z.string() }, setRelationKind),
  'tree.deleteRelation': defineEdit({ relationId: idField }, deleteRelation),

  'tree.undo': {
    access: 'member',
    input: z.object({ editId: idField }),
    run: (ctx, { editId }) => undoEdit(ctx, editId),
  },

  'tree.addSelf': {
    access: 'member',
    input: z.object({}),
    run: async (ctx) => ({ personId: await syncMemberPerson(ctx, ctx.uid) }),
  },
  'tree.claim': {
    access: 'member',
    input: z.object({ personId: idField }),
    rate: { limit: 20, minutes: 60 },
    run: claimPerson,
  },
  'tree.cancelClaim': {
    access: 'member',
    input: z.object({}),
    async run({ family, uid }) {
      await family.ref(`treeClaims/${uid}`).delete();
    },
  },
  'tree.answerClaim': {
    access: 'admin',
    input: z.object({ memberId: idField, personId: idField, isApproved: z.boolean() }),
    run: answerClaim,
  },
  'tree.unlinkMember': {
    access: 'member',
    permission: 'editTree',
    input: z.object({ personId: idField }),
    run: unlinkMember,
  },
};
