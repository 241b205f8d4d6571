import { lifeDateOrder } from '../lifeDate.js';
import { append, NONE, sortShort } from './lists.js';

// The first kind is the default, and the earlier one wins when a link is recorded twice.
export const PARENT_KINDS = ['birth', 'adoptive', 'step', 'foster'];
export const SPOUSE_KINDS = ['married', 'partner', 'former'];

/** Birth and adoption make ancestors; a step or foster parent's forebears are not the child's. */
export const isLineal = ({ kind }) => kind === 'birth' || kind === 'adoptive';

// Shorter first, so that numbered ids keep their file's order.
const compareIds = (a, b) => a.length - b.length || (a < b ? -1 : Number(a > b));

const compareLinks = (a, b) =>
  a.to - b.to || a.rank - b.rank || compareIds(a.relation.id ?? '', b.relation.id ?? '');

const isNew = (link, i, links) => !i || link.to !== links[i - 1].to;

function withoutRepeats(links) {
  if (links.length < 2) return links;
  return sortShort(links, compareLinks).every(isNew) ? links : links.filter(isNew);
}

/**
 * Indexes a family. People are numbered eldest first, whatever order they came in, and `parents`,
 * `children` and `partners` hold each number's links. Repeated, dangling and self links are dropped.
 */
export function buildTree({ persons, relations }) {
  const tree = { persons: [], births: [], indexOf: new Map() };
  persons
    .map((person) => ({
      person,
      birth: (person.birthDate ? lifeDateOrder(person.birthDate) : null) ?? Infinity,
    }))
    .sort((a, b) => (a.birth === b.birth ? compareIds(a.person.id, b.person.id) : a.birth < b.birth ? -1 : 1))
    .forEach(({ person, birth }) => {
      if (tree.indexOf.has(person.id)) return;
      tree.indexOf.set(person.id, tree.persons.length);
      tree.persons.push(person);
      tree.births.push(birth);
    });

  const [parents, children, partners] = [0, 1, 2].map(() => tree.persons.map(() => NONE));
  relations.forEach((relation) => {
    const from = tree.indexOf.get(relation.fromPersonId);
    const to = tree.indexOf.get(relation.toPersonId);
    const isParent = relation.type === 'parent';
    if (from === undefined || to === undefined || from === to) return;
    if (!isParent && relation.type !== 'spouse') return;
    const kinds = isParent ? PARENT_KINDS : SPOUSE_KINDS;
    const rank = Math.max(0, kinds.indexOf(relation.kind));
    const kind = kinds[rank];
    const forwards = isParent ? children : partners;
    const backwards = isParent ? parents : partners;
    forwards[from] = append(forwards[from], { to, kind, rank, relation });
    backwards[to] = append(backwards[to], { to: from, kind, rank, relation });
  });

  return {
    ...tree,
    parents: parents.map(withoutRepeats),
    children: children.map(withoutRepeats),
    partners: partners.map(withoutRepeats),
  };
}

export const linkTo = (links, person) => links.find(({ to }) => to === person);

/** Everyone reached from `starts`, themselves included, along the links that `follows` accepts. */
export function reach(links, starts, follows = () => true) {
  const reached = new Set(starts);
  for (const person of reached) {
    for (const link of links[person]) if (follows(link)) reached.add(link.to);
  }
  return reached;
}
