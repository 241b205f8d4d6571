import * as fc from 'fast-check';
import { buildTree, PARENT_KINDS, SPOUSE_KINDS } from '@porchlight/core/tree';
import { generateFamily } from '../../support/families.js';

/**
 * A tree from lines such as `Al + bea > Cy.1990 di`, `Al + eve (former)` or `Al > Cy (adoptive)`.
 * A capital makes a man, and a number after the dot is the year of birth.
 */
export function sketch(...lines) {
  const persons = new Map();
  const relations = [];
  const namesIn = (text = '') =>
    (text.match(/[\w.]+/g) ?? []).map((word) => {
      const [id, birthDate] = word.split('.');
      if (birthDate || !persons.has(id))
        persons.set(id, { id, sex: /^[A-Z]/.test(id) ? 'm' : 'f', birthDate });
      return id;
    });
  for (const line of lines) {
    const [text, kind] = line.split(/[()]/);
    const [adults, children = []] = text.split('>').map(namesIn);
    const relate = (type, fromPersonId, toPersonId) =>
      relations.push({ type, kind, fromPersonId, toPersonId });
    if (text.includes('+')) relate('spouse', ...adults);
    for (const adult of adults) for (const child of children) relate('parent', adult, child);
  }
  return buildTree({ persons: [...persons.values()], relations });
}

export const realisticFamilies = fc
  .record({ size: fc.integer({ min: 1, max: 200 }), seed: fc.nat() })
  .map(generateFamily);

const anyId = fc.nat(13).map((number) => `p${number}`);

/** Twelve people linked at random: repeats, dangling ids, self links, loops and many parents. */
export const tangledFamilies = fc.record({
  persons: fc.constant(generateFamily({ size: 12 }).persons),
  relations: fc.array(
    fc.record({
      fromPersonId: anyId,
      toPersonId: anyId,
      type: fc.constantFrom('parent', 'spouse'),
      kind: fc.constantFrom(null, ...PARENT_KINDS, ...SPOUSE_KINDS),
    }),
    { maxLength: 50, size: 'max' },
  ),
});
