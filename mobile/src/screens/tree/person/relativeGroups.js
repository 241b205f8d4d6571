import { childrenOf, parentsOf, partnersOf, siblingsOf, wordKinship } from '@porchlight/core/tree';
import { capitalizeText } from '../../../utils/persons';

const GROUPS = [
  {
    name: 'parents',
    addRouteName: 'AddParents',
    listRelatives: parentsOf,
    term: { role: 'ancestor', up: 1, down: 0 },
  },
  {
    name: 'partners',
    addRouteName: 'AddPartner',
    listRelatives: partnersOf,
    term: { role: 'partner', up: 0, down: 0 },
  },
  {
    name: 'children',
    addRouteName: 'AddChild',
    listRelatives: childrenOf,
    term: { role: 'descendant', up: 0, down: 1 },
  },
  {
    name: 'siblings',
    addRouteName: 'AddSibling',
    listRelatives: siblingsOf,
    term: { role: 'sibling', up: 1, down: 1 },
  },
];

/**
 * Returns `[{name, addRouteName, relatives}]` for the immediate family of `personId`. A relative is
 * `{person, kind, relation, termText}`; siblings have no `relation`.
 */
export const listRelativeGroups = (tree, personId) =>
  GROUPS.map(({ name, addRouteName, listRelatives, term }) => ({
    name,
    addRouteName,
    relatives: listRelatives(tree, personId).map((relative) => ({
      ...relative,
      termText: capitalizeText(wordKinship([{ ...term, kind: relative.kind, sex: relative.person.sex }])),
    })),
  }));

/** Returns the relatives that a relation joins directly to `personId`. */
export const listLinkedRelatives = (tree, personId) =>
  listRelativeGroups(tree, personId)
    .flatMap(({ relatives }) => relatives)
    .filter(({ relation }) => relation);
