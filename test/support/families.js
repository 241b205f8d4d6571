const GIVEN_NAMES = {
  f: 'Ada Amara Beatriz Chloé Dorothy Elif Freya Grace Hana Inès Leila Maja Nora Priya Rosa Zoë'.split(' '),
  m: 'Andrés Arthur Björn Chidi Daniel Emil Farid George Hugo Ivan José Kenji Liam Omar Ravi Tomás'.split(
    ' ',
  ),
};
const SURNAMES = `Abara Bennett Castillo Dubois Eriksen Fischer García Haddad Ito Jansen Kowalski Lindqvist
  Müller Nguyen Okafor Patel Quinn Rossi Silva Thompson Varga Walsh Yılmaz Zhang`.split(/\s+/);
const THIS_YEAR = 2025;
const CHILD_COUNTS = [0, 1, 2, 2, 3, 3, 3, 4, 4, 5, 7];

/** Numbers from 0 up to 1 that depend on the seed alone (mulberry32). */
function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/**
 * A family of exactly `size` people as `{persons, relations}`, the same for the same seed. It grows down
 * from one founder, with in-laws' families, remarriage, same-sex couples, adoption, step and foster
 * links, cousins who marry, vague dates and a few unconnected people. Ids run from `p0` and `r0`.
 */
export function generateFamily({ size, seed = 1 }) {
  const random = createRandom(seed);
  const chance = (odds) => random() < odds;
  const between = (low, high) => low + Math.floor(random() * (high - low + 1));
  const pick = (items) => items[between(0, items.length - 1)];

  const people = [];
  const links = [];
  const single = [];
  const link = (type, kind, from, to) => links.push({ type, kind, from, to });

  function addPerson(year, sex = pick(['f', 'm']), surname = pick(SURNAMES)) {
    people.push({ number: people.length, year, sex, surname, parents: [], isSettled: false });
    return people.at(-1);
  }

  function addChild(parents, year, kind) {
    const child = Object.assign(addPerson(year, undefined, parents[0].surname), { parents });
    for (const parent of parents) link('parent', kind, parent, child);
    single.push(child);
    return child;
  }

  function addParents(child) {
    child.parents = [addPerson(child.year - 30, 'm', child.surname), addPerson(child.year - 27, 'f')];
    link('spouse', 'married', ...child.parents);
    for (const parent of child.parents) link('parent', 'birth', parent, child);
    if (chance(0.4)) addChild(child.parents, child.year + between(1, 6), 'birth');
  }

  function findPartner(person, turn) {
    const sex = chance(0.04) ? person.sex : { f: 'm', m: 'f' }[person.sex];
    const cousin = single[turn + between(1, 30)];
    const suits = cousin?.sex === sex && !cousin.isSettled && Math.abs(cousin.year - person.year) < 12;
    if (suits && !cousin.parents.some((parent) => person.parents.includes(parent)) && chance(0.15)) {
      return Object.assign(cousin, { isSettled: true });
    }
    const partner = addPerson(person.year + between(-4, 4), sex);
    if (chance(0.15)) addParents(partner);
    return partner;
  }

  function settleDown(person, turn) {
    let year = person.year + between(21, 27);
    let earlierChildren = [];
    for (let left = chance(0.14) ? pick([2, 2, 2, 2, 3]) : 1; left > 0; left--) {
      const partner = findPartner(person, turn);
      link('spouse', left > 1 ? 'former' : chance(0.1) ? 'partner' : 'married', person, partner);
      if (chance(0.15)) for (const child of earlierChildren) link('parent', 'step', partner, child);
      earlierChildren = Array.from({ length: Math.ceil(pick(CHILD_COUNTS) / left) }, () => {
        const isBorn = partner.sex !== person.sex && chance(0.97);
        year += between(1, 3);
        return addChild([person, partner], year, isBorn ? 'birth' : pick(['adoptive', 'adoptive', 'foster']));
      });
    }
  }

  for (let turn = 0; people.length < size; turn++) {
    if (turn === single.length) single.push(addPerson(0));
    const isLastOfLine = turn === single.length - 1;
    if (!single[turn].isSettled && (isLastOfLine || chance(0.8))) settleDown(single[turn], turn);
    if (chance(0.01)) addPerson(single[turn].year);
  }

  const kept = people.slice(0, size);
  const firstYear = THIS_YEAR - kept.reduce((latest, { year }) => Math.max(latest, year), 0);
  function toPerson({ number, year, sex, surname }) {
    const person = { id: `p${number}`, givenName: pick(GIVEN_NAMES[sex]), surname, sex };
    const born = firstYear + year;
    const died = born + between(60, 98);
    const birthday = `${born}-${String(between(1, 12)).padStart(2, '0')}-${between(10, 28)}`;
    if (chance(0.95)) person.birthDate = chance(0.8) ? birthday : pick([`${born}`, `${born}~`]);
    return died < THIS_YEAR ? { ...person, deathDate: `${died}`, deceased: true } : person;
  }

  return {
    persons: kept.map(toPerson),
    relations: links
      .filter(({ from, to }) => from.number < size && to.number < size)
      .map(({ type, kind, from, to }, i) => ({
        id: `r${i}`,
        fromPersonId: `p${from.number}`,
        toPersonId: `p${to.number}`,
        type,
        kind,
      })),
  };
}
