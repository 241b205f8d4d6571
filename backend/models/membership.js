import { FieldValue } from 'firebase-admin/firestore';
import { ALL_PERMISSIONS } from '@porchlight/core/permissions';
import { refuseUnless } from '@porchlight/core/refusal';

/**
 * Makes the caller a member of `ctx.family`. `prepare(tx)` does the rest of the same transaction, so that an
 * account is in one family however many requests race.
 */
export async function enrol(
  { db, auth, root, family, uid, account, now },
  { displayName, role, invitedAsPersonId = null },
  prepare,
) {
  await db.runTransaction(async (tx) => {
    const { familyId } = await root.get(`accounts/${uid}`, tx);
    refuseUnless(!familyId, 'alreadyInFamily');
    await prepare(tx);
    tx.set(family.ref(`members/${uid}`), {
      familyId: family.id,
      userId: uid,
      displayName,
      photoId: null,
      role,
      invitedAsPersonId,
      householdId: null,
      permissions: ALL_PERMISSIONS,
      status: 'active',
      validSince: account.validSince,
      joinedAt: new Date(now),
    });
    tx.update(root.ref(`accounts/${uid}`), {
      familyId: family.id,
      familyIds: FieldValue.arrayUnion(family.id),
    });
  });
  await auth.setCustomUserClaims(uid, { familyId: family.id });
  return { familyId: family.id };
}
