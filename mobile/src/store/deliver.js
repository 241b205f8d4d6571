import { acceptsSignIn, can, isActive } from '@porchlight/core/permissions';
import { memberWithId } from '@porchlight/core/queries/family';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';

async function uploadFiles({ files = [], familyId }, { mediaStore, signal, onProgress }) {
  for (const [index, { holder, ...file }] of files.entries()) {
    const report = (fraction) => onProgress((index + fraction) / files.length);
    report(0);
    await mediaStore.upload(file, { familyId, holder, signal, onProgress: report });
    refuseUnless(!signal.aborted, 'uploadInterrupted');
  }
}

// The rules give no reason for a denial, so the likely one is looked up.
async function explainDenial({ uid, familyId, permission, deniedReason = 'notAllowed' }, api) {
  const [member] = await api.read(memberWithId(uid), familyId);
  if (!isActive(member)) return new Refusal('notMember');
  if (!acceptsSignIn(member, await api.auth.time())) return new Refusal('signInAgain');
  return permission && !can(member, permission)
    ? new Refusal('withheld', { permission })
    : new Refusal(deniedReason);
}

/** One try at sending a parcel: its files first, then its action or its writes. */
export default async function deliver(parcel, { api, ...transfer }) {
  const { action, writes, slot, familyId } = parcel;
  await uploadFiles(parcel, transfer);
  if (action) await api.act(action.name, action.input, { familyId });
  if (!writes) return;
  const commitWrites = () => (slot ? api.write(writes, familyId) : api.commitOnce(parcel));
  try {
    // The rules also deny when one of their own document reads fails, so only a second denial is final.
    await commitWrites().catch((error) =>
      error.reason === 'notAllowed' ? commitWrites() : Promise.reject(error),
    );
  } catch (error) {
    if (error.reason !== 'notAllowed') throw error;
    if (!parcel.isObsoleteIfDenied) throw await explainDenial(parcel, api);
  }
}
