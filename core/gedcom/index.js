export { CODE_PAGES } from './decode.js';
export { findDuplicates } from './duplicates.js';
export { exportId, findImported, sourceKeys } from './identity.js';
export { GEDCOM_MAX_BYTES, GEDCOM_MAX_PEOPLE } from './limits.js';
export { readGedcom } from './read.js';
export { writeGedcom } from './write.js';
