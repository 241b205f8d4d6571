import { refuseUnless } from '../refusal.js';

export const GEDCOM_MAX_PEOPLE = 50_000;
const MAX_MEGABYTES = 100;
export const GEDCOM_MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;

// No real tree comes near these. They keep the work on a damaged file in step with its size.
const MAX_LINKS = GEDCOM_MAX_PEOPLE * 10;
export const MAX_LINES_IN_RECORD = GEDCOM_MAX_PEOPLE * 4;
export const MAX_FAMILIES_OF_CHILD = 24;
export const MAX_PARTNERS_IN_FAMILY = 12;

export const refuseIfTooLarge = (size) =>
  refuseUnless(size <= GEDCOM_MAX_BYTES, 'gedcomTooLarge', { megabytes: MAX_MEGABYTES });

export const refuseIfTooManyLinks = (links) =>
  refuseUnless(links <= MAX_LINKS, 'gedcomTooManyLinks', { limit: MAX_LINKS });
