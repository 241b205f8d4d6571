import assert from 'node:assert/strict';
import { exportId, readGedcom, writeGedcom } from '@porchlight/core/gedcom';

function comparable({ persons, relations }, rename) {
  const link = ({ fromPersonId, toPersonId, type, kind }) => {
    const ends = [rename(fromPersonId), rename(toPersonId)];
    return [type, kind, ...(type === 'spouse' ? ends.sort() : ends)].join(' ');
  };
  return {
    persons: Object.fromEntries(persons.map(({ id, ...fields }) => [rename(id), fields])),
    relations: relations.map(link).sort(),
  };
}

export function assertSurvivesExport(tree) {
  const again = readGedcom(writeGedcom(tree));
  assert.deepEqual(comparable(again, String), comparable(tree, exportId));
}
