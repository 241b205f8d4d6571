import { deepEqual, equal, ok } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { CHUNK_RECORD_COUNT, repackChunks, unpackChunks } from '@porchlight/core/tree/chunks';
import { holds } from '../../support/property.js';

const buildIds = (start, count) => Array.from({ length: count }, (_, offset) => `p${start + offset}`);

function applyChanges(chunks, changes) {
  const { keptChunks, newChunks } = repackChunks(chunks, changes);
  return [...keptChunks, ...newChunks];
}

const changeSequences = fc.array(
  fc
    .record({ start: fc.nat(3000), count: fc.nat(2500), givenName: fc.constantFrom('Ada', 'Bea', null) })
    .map(({ start, count, givenName }) =>
      givenName
        ? { persons: buildIds(start, count).map((id) => ({ id, givenName })) }
        : { deletedPersonIds: buildIds(start, count) },
    ),
  { maxLength: 6 },
);

test('chunks hold the latest version of each record exactly once', () => {
  const property = fc.property(changeSequences, (sequence) => {
    const expected = new Map();
    for (const { persons = [], deletedPersonIds = [] } of sequence) {
      persons.forEach((person) => expected.set(person.id, person));
      deletedPersonIds.forEach((id) => expected.delete(id));
    }
    const serializePersons = (persons) => persons.map((person) => JSON.stringify(person)).sort();
    deepEqual(
      serializePersons(unpackChunks(sequence.reduce(applyChanges, [])).persons),
      serializePersons([...expected.values()]),
    );
  });
  holds(property, { numRuns: 30 });
});

test('the chunk count stays minimal after any sequence of changes', () => {
  const property = fc.property(changeSequences, (sequence) => {
    const chunks = sequence.reduce(applyChanges, []);
    equal(chunks.length, Math.ceil(unpackChunks(chunks).persons.length / CHUNK_RECORD_COUNT));
  });
  holds(property, { numRuns: 30 });
});

test('deleting a person keeps a relation with the same id', () => {
  const relation = { id: 'x', type: 'parent', fromPersonId: 'a', toPersonId: 'b' };
  const chunks = applyChanges([], { persons: [{ id: 'x' }], relations: [relation] });
  deepEqual(unpackChunks(applyChanges(chunks, { deletedPersonIds: ['x'] })), {
    persons: [],
    relations: [relation],
  });
});

test('a full chunk of very long names and notes is under 1 MB', () => {
  const text = '𠀀'.repeat(200);
  const fields = {
    givenName: text,
    surname: text,
    birthName: text,
    notes: text,
    birthDate: '1900-01-01/1901-01-01',
  };
  const [chunk] = applyChanges([], {
    persons: buildIds(0, CHUNK_RECORD_COUNT).map((id) => ({ id, ...fields })),
  });
  ok(Buffer.byteLength(JSON.stringify(chunk.records)) < 1e6);
});
