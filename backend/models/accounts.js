import { randomUUID } from 'node:crypto';
import { accountsWithAddress } from '@porchlight/core/queries/family';

// Anyone can register any email with Firebase directly. Such a record is moved aside, never taken over, so its
// password and tokens lead nowhere.
async function reclaimEmail(auth, email) {
  const { users } = await auth.getUsers([{ email }]);
  for (const { uid } of users)
    await auth.updateUser(uid, { email: `${uid}@unproven.invalid`, emailVerified: false });
}

/** The uid of whoever has just proven this address; a newcomer gets an account. */
export async function accountFor({ auth, root, now }, address) {
  const [known] = await root.list(accountsWithAddress(address.value));
  if (known) return known.id;

  const byEmail = address.kind === 'email';
  if (byEmail) await reclaimEmail(auth, address.value);
  const { uid } = await auth.createUser(byEmail ? { email: address.value, emailVerified: true } : {});
  await root.ref(`accounts/${uid}`).create({
    address: address.value,
    status: 'active',
    validSince: 0,
    familyId: null,
    familyIds: [],
    locationStopToken: randomUUID(),
    createdAt: new Date(now),
  });
  return uid;
}
