export { CODE_PAGES } from './decode.js';
export { GEDCOM_MAX_BYTES, GEDCOM_MAX_PEOPLE } from './limits.js';
export { readGedcom } from './read.js';
