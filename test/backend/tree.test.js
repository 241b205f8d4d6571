import { deepEqual, equal, notEqual, ok, partialDeepStrictEqual, rejects } from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY } from '@porchlight/core/time';
import { parentsOf, partnersOf, personOf, siblingsOf } from '@porchlight/core/tree';
import { getProfile } from '@porchlight/core/tree/person';
import { editProfile, readTree, runTreeEdit, seedTree } from '../support/tree.js';
import { makeFamily, refused, scene, sweep, uploadAs } from '../support/world.js';

const { ann, ben, cat, family } = await makeFamily({ Ann: null, Ben: null, Cat: null });
await family.ref(`members/${cat.uid}`).update({ 'permissions.editTree': false });
await seedTree(ann, {
  persons: [ann, ben, cat].map(({ name, uid }) => ({ id: name, givenName: name, memberId: uid })),
});

const buildRelative = (givenName) => ({ profile: { givenName } });
const addPerson = async (givenName = 'Person') =>
  (await runTreeEdit(ben, 'addPerson', buildRelative(givenName))).personId;
const addChild = (personId, relative, fields) =>
  runTreeEdit(ben, 'addChild', { personId, relative, ...fields });
const addParents = (personId, names, fields) =>
  runTreeEdit(ben, 'addParents', { personId, relatives: names.map(buildRelative), ...fields });
const getPerson = (personId) => family.get(`persons/${personId}`);
const undoEdit = ({ editId }, author = ben) => author.act('tree.undo', { editId });
const listRelatives = async (listGroup, personId) => listGroup((await readTree(ann)).tree, personId);
const describeRelatives = async (listGroup, personId) =>
  (await listRelatives(listGroup, personId)).map(({ person, kind }) => `${person.givenName} ${kind}`).sort();

describe('adding relatives', () => {
  test('addParents links both parents to the child', async () => {
    const childId = await addPerson();
    await addParents(childId, ['Mum', 'Dad']);
    deepEqual(await describeRelatives(parentsOf, childId), ['Dad birth', 'Mum birth']);
  });

  test('addParents joins a second parent to the existing one', async () => {
    const childId = await addPerson();
    const { personId: motherId } = await addParents(childId, ['Mum']);
    await addParents(childId, ['Dad'], { unionKind: 'former' });
    deepEqual(await describeRelatives(partnersOf, motherId), ['Dad former']);
  });

  test('a third birth parent is refused', async () => {
    const childId = await addPerson();
    await addParents(childId, ['Mum', 'Dad']);
    await refused(addParents(childId, ['Other']), 'tooManyBirthParents');
  });

  test('a stepchild is a birth child of the other parent', async () => {
    const personId = await addPerson('Step');
    const { personId: otherParentId } = await runTreeEdit(ben, 'addPartner', {
      personId,
      relative: buildRelative('Mum'),
    });
    const child = await addChild(personId, buildRelative('Child'), { kind: 'step', otherParentId });
    deepEqual(await describeRelatives(parentsOf, child.personId), ['Mum birth', 'Step step']);
  });

  test('a sibling can be added to a person with no parents', async () => {
    const personId = await addPerson();
    await runTreeEdit(ben, 'addSibling', { personId, relative: buildRelative('Sister') });
    deepEqual(await describeRelatives(siblingsOf, personId), ['Sister full']);
  });

  test('birth parents replace the placeholder parent of every sibling', async () => {
    const personId = await addPerson();
    const sibling = await runTreeEdit(ben, 'addSibling', { personId, relative: buildRelative('Sister') });
    await addParents(personId, ['Mum', 'Dad']);
    deepEqual(await describeRelatives(parentsOf, sibling.personId), ['Dad birth', 'Mum birth']);
  });

  test('a sibling who shares one of two birth parents is a half-sibling', async () => {
    const personId = await addPerson();
    const { personId: fatherId } = await addParents(personId, ['Mum', 'Dad']);
    const sibling = await runTreeEdit(ben, 'addSibling', {
      personId,
      relative: buildRelative('Half'),
      parentIds: [fatherId],
    });
    deepEqual(await describeRelatives(siblingsOf, sibling.personId), ['Person half']);
    const parents = await listRelatives(parentsOf, sibling.personId);
    const descriptions = parents.map(
      ({ person, kind }) => `${person.unknown ? 'Placeholder' : person.givenName} ${kind}`,
    );
    deepEqual(descriptions.sort(), ['Dad birth', 'Placeholder birth']);
  });

  test('adding an existing person as a child replaces their placeholder parent', async () => {
    const childId = await addPerson();
    const sibling = await runTreeEdit(ben, 'addSibling', {
      personId: childId,
      relative: buildRelative('Sister'),
    });
    await addChild(await addPerson('Mum'), { personId: childId }, { otherParentId: await addPerson('Dad') });
    deepEqual(await describeRelatives(parentsOf, sibling.personId), ['Dad birth', 'Mum birth']);
  });

  test('a duplicate partnership is refused in either direction', async () => {
    const personId = await addPerson();
    const partner = await runTreeEdit(ben, 'addPartner', { personId, relative: buildRelative('Partner') });
    await refused(
      runTreeEdit(ben, 'addPartner', { personId: partner.personId, relative: { personId } }),
      'alreadyRelated',
    );
  });

  test('a relation to a missing person is refused', () =>
    refused(addChild('missing', buildRelative('Child')), 'personGone'));

  test('repeating an editId returns the first result', async () => {
    const input = { editId: ben.newId(), ...buildRelative('Once') };
    deepEqual(await ben.act('tree.addPerson', input), await ben.act('tree.addPerson', input));
  });

  test('a typed date is stored as a life date', async () => {
    const { personId } = await runTreeEdit(ben, 'addPerson', {
      profile: { surname: 'Old', birthDate: 'about 1890' },
    });
    equal((await getPerson(personId)).birthDate, '1890~');
  });
});

describe('ancestor cycles', () => {
  test('making a person their own ancestor is refused with their name', async () => {
    const grandparentId = await addPerson('Gran');
    const parent = await addChild(grandparentId, buildRelative('Parent'));
    const child = await addChild(parent.personId, buildRelative('Child'));
    await rejects(addChild(child.personId, { personId: grandparentId }), {
      reason: 'ownAncestor',
      values: { name: 'Gran' },
    });
  });

  test('of two racing edits that form a cycle, exactly one is refused', async () => {
    const [firstId, secondId] = [await addPerson(), await addPerson()];
    const results = await Promise.allSettled([
      addChild(firstId, { personId: secondId }),
      addChild(secondId, { personId: firstId }),
    ]);
    deepEqual(results.map(({ reason: error }) => error?.reason ?? 'saved').sort(), ['ownAncestor', 'saved']);
  });

  test('an undo that would restore a cycle is refused', async () => {
    const parentId = await addPerson();
    const child = await addChild(parentId, buildRelative('Child'));
    const [{ relation }] = await listRelatives(parentsOf, child.personId);
    const deletion = await runTreeEdit(ben, 'deleteRelation', { relationId: relation.id });
    await addChild(child.personId, { personId: parentId });
    await refused(undoEdit(deletion), 'ownAncestor');
  });
});

describe('permissions', () => {
  test('a member without editTree cannot add a person', () =>
    refused(runTreeEdit(cat, 'addPerson', buildRelative('No')), 'withheld'));

  test('a member without editTree cannot edit an unlinked person', async () => {
    await refused(editProfile(cat, await addPerson(), { surname: 'No' }), 'profileLocked');
  });

  test('a member without editTree can edit their own profile', async () => {
    await editProfile(cat, 'Cat', { surname: 'Own' });
    equal((await getPerson('Cat')).surname, 'Own');
  });

  test('a member cannot edit another member’s profile', () =>
    refused(editProfile(ben, 'Cat', { surname: 'No' }), 'profileLocked'));

  test('a member cannot upload a photo to another member’s profile', async () => {
    await refused(uploadAs(ben, 'persons/Cat', await scene('lake', 0, 64)), 'notAllowed');
  });

  test('an admin can edit another member’s profile', async () => {
    await editProfile(ann, 'Ben', { surname: 'ByAdmin' });
    equal((await getPerson('Ben')).surname, 'ByAdmin');
  });

  test('a profile edit cannot set memberId', async () => {
    const personId = await addPerson();
    await editProfile(ben, personId, { memberId: ben.uid });
    equal((await getPerson(personId)).memberId, undefined);
  });
});

describe('concurrent profile edits', () => {
  async function editFromSameBase(firstFields, secondFields) {
    const personId = await addPerson();
    const base = getProfile(await getPerson(personId));
    await runTreeEdit(ann, 'updatePerson', { personId, base, edited: { ...base, ...firstFields } });
    await runTreeEdit(ben, 'updatePerson', { personId, base, edited: { ...base, ...secondFields } });
    return getPerson(personId);
  }

  test('edits of different fields are both kept', async () => {
    partialDeepStrictEqual(await editFromSameBase({ surname: 'Roy' }, { birthPlace: 'Lyon' }), {
      surname: 'Roy',
      birthPlace: 'Lyon',
    });
  });

  test('the second edit of the same field is refused', () =>
    refused(editFromSameBase({ surname: 'Roy' }, { surname: 'Rey' }), 'profileConflict'));
});

describe('undo', () => {
  test('undoing an addition deletes the person’s document', async () => {
    const edit = await addChild(await addPerson(), buildRelative('Child'));
    await undoEdit(edit);
    equal(await getPerson(edit.personId), null);
  });

  test('undoing a deletion restores the person with their relations', async () => {
    const parentId = await addPerson('Mum');
    const child = await addChild(parentId, buildRelative('Child'));
    const deletion = await runTreeEdit(ben, 'deletePerson', { personId: parentId });
    equal(personOf((await readTree(ann)).tree, parentId), null);
    await undoEdit(deletion);
    deepEqual(await describeRelatives(parentsOf, child.personId), ['Mum birth']);
  });

  test('undoing a change of kind restores the previous kind', async () => {
    const child = await addChild(await addPerson('Mum'), buildRelative('Child'));
    const [{ relation }] = await listRelatives(parentsOf, child.personId);
    const edit = await runTreeEdit(ben, 'setRelationKind', { relationId: relation.id, kind: 'foster' });
    deepEqual(await describeRelatives(parentsOf, child.personId), ['Mum foster']);
    await undoEdit(edit);
    deepEqual(await describeRelatives(parentsOf, child.personId), ['Mum birth']);
  });

  test('undoing addParents restores the placeholder that joined the siblings', async () => {
    const personId = await addPerson();
    await runTreeEdit(ben, 'addSibling', { personId, relative: buildRelative('Sister') });
    await undoEdit(await addParents(personId, ['Mum', 'Dad'], { unionKind: 'married' }));
    deepEqual(await describeRelatives(siblingsOf, personId), ['Sister full']);
  });

  test('an undo cannot restore a third birth parent', async () => {
    const childId = await addPerson();
    const { personId } = await addParents(childId, ['Mum', 'Dad']);
    const deletion = await runTreeEdit(ben, 'deletePerson', { personId });
    await addParents(childId, ['Other']);
    await refused(undoEdit(deletion), 'tooManyBirthParents');
  });

  test('undoing a profile edit keeps a later edit of another field', async () => {
    const personId = await addPerson();
    const edit = await editProfile(ben, personId, { surname: 'Roy' });
    await editProfile(ann, personId, { birthPlace: 'Lyon' });
    await undoEdit(edit);
    partialDeepStrictEqual(await getPerson(personId), { surname: '', birthPlace: 'Lyon' });
  });

  test('an addition cannot be undone after the person gained a relation', async () => {
    const edit = await runTreeEdit(ben, 'addPerson', buildRelative('Parent'));
    await addChild(edit.personId, buildRelative('Child'));
    await refused(undoEdit(edit), 'undoConflict');
  });

  test('only the author can undo an edit', async () => {
    await refused(undoEdit(await runTreeEdit(ben, 'addPerson', buildRelative('Mine')), ann), 'undoExpired');
  });
});

describe('photos', () => {
  async function addPhoto(personId) {
    const photoId = await uploadAs(ben, `persons/${personId}`, await scene('lake', 0, 64));
    await editProfile(ben, personId, { photoId });
    return photoId;
  }

  test('a photo of another holder is refused', async () => {
    const photoId = await addPhoto(await addPerson());
    await refused(editProfile(ben, await addPerson(), { photoId }), 'uploadInterrupted');
  });

  test('undo restores a removed photo', async () => {
    const personId = await addPerson();
    await addPhoto(personId);
    await undoEdit(await editProfile(ben, personId, { photoId: null }));
    ok((await getPerson(personId)).photoId);
  });

  test('a deleted person’s photo is removed when the undo record expires', async () => {
    const personId = await addPerson();
    const photoId = await addPhoto(personId);
    await ben.act('tree.deletePerson', { editId: ben.newId(), personId }, { now: Date.now() - 2 * DAY });
    notEqual((await family.get(`media/${photoId}`)).status, 'removed');
    await sweep('expiredTreeEdits', family);
    equal((await family.get(`media/${photoId}`)).status, 'removed');
  });
});
