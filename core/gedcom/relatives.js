/** Each person's parents, spouses and children, by id. */
export function indexRelatives({ persons, relations }) {
  const index = new Map(
    persons.map((person) => [person.id, { person, parents: [], spouses: [], children: [] }]),
  );
  for (const { fromPersonId, toPersonId, type } of relations) {
    const [from, to] = [index.get(fromPersonId), index.get(toPersonId)];
    if (!from || !to) continue;
    from[type === 'parent' ? 'children' : 'spouses'].push(to.person);
    to[type === 'parent' ? 'parents' : 'spouses'].push(from.person);
  }
  return index;
}

/** The same text for two ids in either order. */
export const pairKey = (one, other) => (one <= other ? `${one.length}:${one}${other}` : pairKey(other, one));

export function addTo(lists, key, item) {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}
