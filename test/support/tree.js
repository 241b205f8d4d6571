import './testStack.js';
import { getProfile } from '@porchlight/core/tree/person';
import { loadTree } from '../../backend/models/tree/index.js';
import { serverContext } from '../../dev/driver.js';

export { seedTree } from '../../dev/seedTree.js';

/** Returns the `loadTree` snapshot of the family of `person`. */
export const readTree = (person) => loadTree(serverContext({ familyId: person.familyId }));

/** Runs the undoable action `tree.${name}` as `person`. Returns `{editId, personId}`. */
export async function runTreeEdit(person, name, input) {
  const editId = person.newId();
  return { editId, ...(await person.act(`tree.${name}`, { editId, ...input })) };
}

/** Changes `fields` of the profile of `personId` as `person`, starting from the stored profile. */
export async function editProfile(person, personId, fields) {
  const { family } = serverContext({ familyId: person.familyId });
  const base = getProfile(await family.get(`persons/${personId}`));
  return runTreeEdit(person, 'updatePerson', { personId, base, edited: { ...base, ...fields } });
}
