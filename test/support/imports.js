import './testStack.js';
import { syncMemberPerson } from '../../backend/models/tree/index.js';
import { readTree } from './tree.js';
import { makeFamily, serverContext } from './world.js';

export * from '../../dev/importDriver.js';
export * from '../fixtures/import/smallFiles.js';

/** `makeFamily`, with each member's person created at once instead of by the asynchronous trigger. */
export async function makeFamilyWithTree(cast = { Ann: null }) {
  const { family, ...people } = await makeFamily(cast);
  for (const { uid } of Object.values(people))
    await syncMemberPerson(serverContext({ familyId: family.id }), uid);
  return { family, ...people };
}

/** Returns the sorted given names in the published tree of `member`'s family. */
export async function listGivenNames(member) {
  return (await readTree(member)).persons.flatMap(({ givenName }) => givenName ?? []).sort();
}

export async function findPerson(member, givenName) {
  return (await readTree(member)).persons.find((person) => person.givenName === givenName);
}
