import { deepEqual, equal } from 'node:assert/strict';
import { test } from 'node:test';
import { createInviteeRows, indexPersonsByName, reviewInvitees } from '@porchlight/core/groups/review';

const ZOE = { id: 'zoe', givenName: 'Zoë', surname: 'Lee' };
const ROW = { id: '0', name: 'zoe lee', address: '' };

const reviewRows = (rows, { persons = [], members = [] } = {}) =>
  reviewInvitees(rows, { members, personsByName: indexPersonsByName(persons), region: 'GB' });

test('an unreadable address stays in the row for correction', () => {
  equal(createInviteeRows([{ name: 'Ann', phone: null, email: null, unread: '0770' }])[0].address, '0770');
});

test("a member's namesake is deselected by default", () => {
  equal(reviewRows([ROW], { members: [{ displayName: 'Zoë Lee' }] })[0].isSelected, false);
});

test('a row links to its only namesake in the tree', () => {
  equal(reviewRows([ROW], { persons: [ZOE] })[0].person, ZOE);
});

for (const [situation, rows, persons] of [
  ['the tree has two namesakes', [ROW], [ZOE, { ...ZOE, id: 'other' }]],
  ['the list has two namesakes', [ROW, { ...ROW, id: '1' }], [ZOE]],
  ['the namesake is deceased', [ROW], [{ ...ZOE, deceased: true }]],
  ['the admin chose a new person', [{ ...ROW, personId: null }], [ZOE]],
]) {
  test(`a row links to nobody when ${situation}`, () => {
    equal(reviewRows(rows, { persons })[0].person, null);
  });
}

for (const [fields, expectedReason] of [
  [{ name: '' }, 'required'],
  [{ name: 'Ann +44 7700 900123' }, 'nameHasAddress'],
  [{ name: 'ann@example.com' }, 'nameHasAddress'],
  [{ address: '0770' }, 'badPhone'],
  [{ address: '07700 900123' }, undefined],
]) {
  test(`the problem of ${JSON.stringify(fields)} is ${expectedReason}`, () => {
    deepEqual(reviewRows([{ ...ROW, ...fields }])[0].problem?.reason, expectedReason);
  });
}
