export { buildTree, PARENT_KINDS, SPOUSE_KINDS } from './buildTree.js';
export { findKinship, kinshipFinder } from './kinship/findKinship.js';
export { wordKinship } from './kinship/wordKinship.js';
export { layOutTree } from './layout/layOutTree.js';
export { linesOnPath } from './layout/lines.js';
export { CARD_HEIGHT, CARD_WIDTH } from './layout/sizes.js';
export { childrenOf, parentsOf, partnersOf, personOf, siblingsOf, wouldBeOwnAncestor } from './relatives.js';
export { sideFinder, sidesOf, sideTree } from './sides.js';
export { viewFinder } from './viewFinder.js';
