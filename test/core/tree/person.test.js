import { deepEqual, equal, ok } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { describeIssue } from '@porchlight/core/fields';
import { getProfile, listChangedFields, mergeProfiles, profileSchema } from '@porchlight/core/tree/person';
import { holds } from '../../support/property.js';

const getRefusalReason = (input) => describeIssue(profileSchema.safeParse(input).error.issues[0]).reason;

test('a profile requires a given name or a surname', () =>
  equal(getRefusalReason({ givenName: ' ' }), 'nameRequired'));

test('an ambiguous date is refused', () =>
  equal(getRefusalReason({ surname: 'Roy', birthDate: '01/02/1950' }), 'lifeDateAmbiguous'));

test('a death date implies deceased', () =>
  ok(profileSchema.parse({ surname: 'Roy', deathDate: '1990' }).deceased));

test('parsing a parsed profile changes nothing', () => {
  const profile = profileSchema.parse({
    surname: 'Roy',
    birthDate: 'about 44 BC',
    deathDate: 'before March 1900',
  });
  deepEqual(profileSchema.parse(profile), profile);
});

const profiles = fc
  .record({
    surname: fc.constantFrom('', 'Roy', 'Rey'),
    birthPlace: fc.constantFrom('', 'Lyon'),
    deceased: fc.boolean(),
    deathDate: fc.constantFrom(null, '1990', '1991'),
    deathPlace: fc.constantFrom('', 'Nice'),
  })
  .map(getProfile);

test('a merge without conflicts keeps every change of both editors', () => {
  const property = fc.property(profiles, profiles, profiles, (base, edited, current) => {
    const { profile, conflicts } = mergeProfiles({ base, edited, current });
    fc.pre(conflicts.length === 0);
    const stored = getProfile(profile);
    for (const version of [edited, current]) {
      for (const field of listChangedFields(base, version)) equal(stored[field], version[field]);
    }
  });
  holds(property, { numRuns: 500 });
});

test('identical concurrent edits do not conflict', () => {
  holds(
    fc.property(profiles, profiles, (base, edited) =>
      deepEqual(mergeProfiles({ base, edited, current: edited }).conflicts, []),
    ),
  );
});
