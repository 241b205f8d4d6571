import { refuseUnless } from '../refusal.js';

const MAX_MEGABYTES = 100;
export const GROUP_MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
// Twice WhatsApp's largest group, and more than anyone would review by hand.
export const GROUP_MAX_PEOPLE = 2000;
export const LONGEST_NAME = 100;

export const refuseIfTooLarge = (size) =>
  refuseUnless(size <= GROUP_MAX_BYTES, 'groupTooLarge', { megabytes: MAX_MEGABYTES });

export const refuseIfTooMany = (people) =>
  refuseUnless(people <= GROUP_MAX_PEOPLE, 'groupTooManyPeople', { limit: GROUP_MAX_PEOPLE });
