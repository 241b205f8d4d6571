import { readdir } from 'node:fs/promises';
import { idOf } from '@porchlight/core/ids';
import { inProject } from './paths.js';

const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };
const AUTOMATIC = [{ order: ORDERS.asc }, { order: ORDERS.desc }, { arrayConfig: 'CONTAINS' }];

// Stands for any argument: a query's shape must not depend on its values.
const anything = new Proxy(() => {}, {
  get: (_, key) => (key === Symbol.toPrimitive ? () => 'x' : anything),
  apply: () => anything,
});

/** Every entry of the query catalogue. */
export async function readCatalogue() {
  const files = (await readdir(inProject('core/queries'))).filter((name) => name.endsWith('.js'));
  const modules = await Promise.all(
    files.map((name) => import(`@porchlight/core/queries/${name.slice(0, -3)}`)),
  );
  return modules.flatMap((module) =>
    Object.values(module).map((entry) => entry(anything, anything, anything, anything)),
  );
}

// Firestore serves each branch of an "or" from an index of its own.
const branchesOf = (filters) =>
  filters.reduce(
    (branches, filter) =>
      branches.flatMap((branch) => (filter.or ?? [filter]).map((one) => [...branch, one])),
    [[]],
  );

/** The fields of the index that one branch reads, and whether Firestore can merge single-field indexes instead. */
function indexOf(filters, orderBy) {
  const matched = filters.filter(([, operator]) => /^(==|in|array-contains(-any)?)$/.test(operator));
  const ranged = filters.filter((filter) => !matched.includes(filter)).map(([field]) => field);
  const sorted = new Map(orderBy);
  for (const field of ranged) if (!sorted.has(field)) sorted.set(field, orderBy.at(-1)?.[1] ?? 'asc');
  sorted.delete('__name__');
  const fields = [
    ...matched
      .sort(([a], [b]) => a.localeCompare(b))
      .map(([fieldPath, operator]) => ({ fieldPath, ...AUTOMATIC[operator.startsWith('array') ? 2 : 0] })),
    ...[...sorted].map(([fieldPath, direction]) => ({ fieldPath, order: ORDERS[direction] })),
  ];
  return { fields, composite: fields.length > 1 && sorted.size > 0 };
}

const distinct = (items) =>
  [...new Set(items.map((item) => JSON.stringify(item)))].sort().map((item) => JSON.parse(item));

/** The content of firestore.indexes.json for these queries. The emulator never notices a missing index. */
export function deriveIndexes(entries) {
  const indexes = [];
  const acrossFamilies = [];
  for (const { scope, from, where = [], orderBy = [] } of entries.filter((entry) => entry.from)) {
    const collectionGroup = idOf(from);
    const queryScope = scope === 'group' ? 'COLLECTION_GROUP' : 'COLLECTION';
    for (const { fields, composite } of branchesOf(where).map((branch) => indexOf(branch, orderBy))) {
      if (composite) indexes.push({ collectionGroup, queryScope, fields });
      else if (scope === 'group')
        acrossFamilies.push(...fields.map((field) => ({ collectionGroup, ...field })));
    }
  }
  // An override replaces a field's automatic indexes, so it lists those too.
  const byField = Map.groupBy(
    distinct(acrossFamilies),
    (field) => `${field.collectionGroup} ${field.fieldPath}`,
  );
  const fieldOverrides = [...byField.values()].map((uses) => ({
    collectionGroup: uses[0].collectionGroup,
    fieldPath: uses[0].fieldPath,
    indexes: [
      ...AUTOMATIC.map((mode) => ({ ...mode, queryScope: 'COLLECTION' })),
      ...uses.map(({ collectionGroup, fieldPath, ...mode }) => ({ ...mode, queryScope: 'COLLECTION_GROUP' })),
    ],
  }));
  return { indexes: distinct(indexes), fieldOverrides };
}
