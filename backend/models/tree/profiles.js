import { refuseUnless } from '@porchlight/core/refusal';
import { canDeletePerson, canEditProfile, canRecordDeath } from '@porchlight/core/tree/access';
import { DEATH_FIELDS, getFullName, getProfile, listChangedFields } from '@porchlight/core/tree/person';

/** Creates a person entered by the caller and returns their id. A photo can be uploaded only to an existing person. */
export function createProfile({ uid }, draft, profile) {
  return draft.createPerson({
    ...profile,
    photoId: null,
    createdBy: uid,
    deathEnteredBy: profile.deceased ? [uid] : [],
  });
}

/** Replaces the editable fields of `personId` on behalf of the caller. `deathEnteredBy` is append-only. */
export async function updateProfile({ member }, draft, personId, profile) {
  const person = await draft.getPerson(personId);
  refuseUnless(canEditProfile(member, person), 'profileLocked');

  const changedFields = listChangedFields(getProfile(person), profile);
  const deathEnteredBy = new Set(person.deathEnteredBy);
  if (profile.deceased && changedFields.some((field) => DEATH_FIELDS.includes(field))) {
    refuseUnless(canRecordDeath(member, person), 'memberDeathAdminOnly');
    deathEnteredBy.add(member.id);
  }
  if (profile.photoId && changedFields.includes('photoId')) {
    const media = await draft.family.get(`media/${profile.photoId}`, draft.tx);
    const isUsable =
      media?.status === 'stored' && media.type === 'image' && media.holder === `persons/${personId}`;
    refuseUnless(isUsable, 'uploadInterrupted');
  }
  await draft.updatePerson(personId, {
    ...profile,
    deathEnteredBy: [...deathEnteredBy],
    unknown: getFullName(profile) === '',
  });
}

export async function deleteProfile({ member }, draft, personId) {
  refuseUnless(canDeletePerson(member, await draft.getPerson(personId)), 'memberPersonKept');
  await draft.deletePerson(personId);
}

const HISTORY_FIELDS = ['linkedMemberIds', 'deathEnteredBy', 'sourceKeys', 'mergedPersonIds'];

/**
 * Moves the relations, member link and history of `sourceId` to `targetId`, fills the target's empty fields, and
 * deletes the source. Call `transferMergedPhoto` after the commit.
 */
export async function mergePersons(draft, { sourceId, targetId }) {
  refuseUnless(sourceId !== targetId, 'samePerson');
  const source = await draft.getPerson(sourceId);
  const target = await draft.getPerson(targetId);
  refuseUnless(!source.memberId || !target.memberId, 'personNotClaimable');

  const fields = {
    ...getProfile(source),
    memberId: target.memberId ?? source.memberId ?? null,
  };
  const targetProfile = getProfile(target);
  for (const field of listChangedFields(getProfile({}), targetProfile)) fields[field] = targetProfile[field];
  fields.notes = [...new Set([target.notes, source.notes])].filter(Boolean).join('\n\n');
  for (const field of HISTORY_FIELDS)
    fields[field] = [...new Set([...(target[field] ?? []), ...(source[field] ?? [])])];
  fields.mergedPersonIds.push(sourceId);
  await draft.updatePerson(targetId, fields);

  const relations = draft.listRelationsByPerson(sourceId);
  await draft.deletePerson(sourceId);
  const mapId = (personId) => (personId === sourceId ? targetId : personId);
  for (const relation of relations) {
    const moved = {
      ...relation,
      fromPersonId: mapId(relation.fromPersonId),
      toPersonId: mapId(relation.toPersonId),
    };
    if (moved.fromPersonId !== moved.toPersonId && !draft.hasRelation(moved)) draft.setRelation(moved);
  }
}
