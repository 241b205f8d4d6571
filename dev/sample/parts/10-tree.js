import { getProfile } from '@porchlight/core/tree/person';
import { uploadAs } from '../../driver.js';
import { seedTree } from '../../seedTree.js';
import { portrait } from '../pictures.js';
import { buildSampleTree } from '../tree.js';

// Members show their own profile photos. These relatives get a photo on their person.
const PORTRAITS = {
  carmen: { skin: '#D2A07A', hair: '#E4E4E7', shirt: '#B45309', long: true },
  ignacio: { skin: '#D9A988', hair: '#D4D4D8', shirt: '#334155' },
  beatriz: { skin: '#DBA985', hair: '#71717A', shirt: '#0E7490', long: true },
  ngozi: { skin: '#7A4B2E', hair: '#A1A1AA', shirt: '#F59E0B', long: true },
  marco: { skin: '#CF9870', hair: '#44403C', shirt: '#B91C1C' },
  ines: { skin: '#D6A27C', hair: '#451A03', shirt: '#047857', long: true },
  sam: { skin: '#AE7A55', hair: '#1C1917', shirt: '#4F46E5' },
  kenji: { skin: '#E8BE98', hair: '#0C0A09', shirt: '#3B82F6' },
};

export default async function seedSampleTree({ people }) {
  const { elena } = people;
  const tree = buildSampleTree(people);
  await seedTree(elena, tree);
  for (const person of tree.persons.filter(({ id }) => PORTRAITS[id])) {
    const photoId = await uploadAs(elena, `persons/${person.id}`, await portrait(PORTRAITS[person.id]));
    const base = getProfile(person);
    await elena.act('tree.updatePerson', {
      editId: elena.newId(),
      personId: person.id,
      base,
      edited: { ...base, photoId },
    });
  }
}
