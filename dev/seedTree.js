import { publishTreeChanges, writeTreeDocuments } from '../backend/models/tree/index.js';
import { serverContext } from './driver.js';

/**
 * Adds `persons` and `relations` to the tree of the family of `admin`, keeping their ids. A person with a `memberId`
 * replaces the person that the member got on joining. A relation's `id` and `kind` are optional.
 */
export async function seedTree(admin, { persons, relations = [] }) {
  const ctx = serverContext({ familyId: admin.familyId });
  const records = {
    persons: persons.map((person) =>
      person.memberId ? { linkedMemberIds: [person.memberId], ...person } : person,
    ),
    relations: relations.map((relation) => ({
      id: ctx.family.newId(),
      kind: relation.type === 'parent' ? 'birth' : 'married',
      ...relation,
    })),
  };
  const memberIds = new Set(persons.map(({ memberId }) => memberId).filter(Boolean));
  await writeTreeDocuments(ctx, records);
  await publishTreeChanges(ctx, (snapshot, tx) => {
    const deletedPersonIds = snapshot.persons
      .filter(({ memberId }) => memberIds.has(memberId))
      .map(({ id }) => id);
    for (const id of deletedPersonIds) tx.delete(ctx.family.ref(`persons/${id}`));
    return { ...records, deletedPersonIds };
  });
}
