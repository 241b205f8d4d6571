import { deepEqual, equal } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDaysToKey } from '@porchlight/core/dateKeys';
import { findBirthdayPersons, listBirthdays } from '@porchlight/core/plan/birthdays';
import { buildTree } from '@porchlight/core/tree';
import { holds } from '../../support/property.js';

const buildPerson = (id, fields) => ({ id, birthDate: '1970-05-05', ...fields });
const linkParent = (fromPersonId, toPersonId) => ({ type: 'parent', fromPersonId, toPersonId });
const getYearRange = (year) => ({ startDate: `${year}-01-01`, endDate: `${year}-12-31` });

const tree = buildTree({
  persons: [
    ...['mother', 'aunt', 'cousin', 'child', 'formerSpouse'].map((id) => buildPerson(id)),
    buildPerson('viewer', { memberId: 'ann' }),
    buildPerson('unrelatedMember', { memberId: 'ben' }),
    buildPerson('removedMember', { memberId: 'cat' }),
    buildPerson('deceasedFather', { deceased: true }),
    buildPerson('grandmotherBorn1900', { birthDate: '1900-05-05' }),
    buildPerson('siblingWithApproximateDate', { birthDate: '1972-05-05~' }),
  ],
  relations: [
    linkParent('mother', 'viewer'),
    linkParent('deceasedFather', 'viewer'),
    linkParent('mother', 'siblingWithApproximateDate'),
    linkParent('grandmotherBorn1900', 'mother'),
    linkParent('grandmotherBorn1900', 'aunt'),
    linkParent('aunt', 'cousin'),
    linkParent('viewer', 'child'),
    linkParent('formerSpouse', 'child'),
    { type: 'spouse', kind: 'former', fromPersonId: 'viewer', toPersonId: 'formerSpouse' },
  ],
});
const persons = findBirthdayPersons(tree, {
  viewerId: 'ann',
  activeMemberIds: ['ann', 'ben'],
  today: '2030-01-01',
});
const isIncluded = (personId) => persons.some(({ id }) => id === personId);

for (const personId of ['viewer', 'mother', 'aunt', 'child', 'unrelatedMember']) {
  test(`birthdays include ${personId}`, () => equal(isIncluded(personId), true));
}

const EXCLUDED_IDS = [
  'cousin',
  'formerSpouse',
  'removedMember',
  'deceasedFather',
  'grandmotherBorn1900',
  'siblingWithApproximateDate',
];
for (const personId of EXCLUDED_IDS) {
  test(`birthdays exclude ${personId}`, () => equal(isIncluded(personId), false));
}

const leapDayPerson = buildPerson('leapDay', { birthDate: '2000-02-29' });

test('a 29 February birthday falls on 28 February in a common year', () => {
  deepEqual(listBirthdays([leapDayPerson], getYearRange(2030)), [
    { person: leapDayPerson, date: '2030-02-28', age: 30 },
  ]);
});

test('a 29 February birthday keeps its date in a leap year', () => {
  equal(listBirthdays([leapDayPerson], getYearRange(2032))[0].date, '2032-02-29');
});

test('a range across a year boundary includes the next year’s birthday', () => {
  equal(
    listBirthdays([leapDayPerson], { startDate: '2030-12-01', endDate: '2031-03-01' })[0].date,
    '2031-02-28',
  );
});

test('every birth date has exactly one birthday a year', () => {
  holds(
    fc.property(fc.nat(1461), fc.integer({ min: 2027, max: 2104 }), (dayOffset, year) => {
      const person = buildPerson('any', { birthDate: addDaysToKey('2000-01-01', dayOffset) });
      equal(listBirthdays([person], getYearRange(year)).length, 1);
    }),
  );
});
