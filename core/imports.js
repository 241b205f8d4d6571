import * as z from 'zod';
import { nameField } from './family.js';

/** The statuses of a GEDCOM import that has not been started. */
export const DRAFT_STATUSES = ['uploading', 'review'];

/** The statuses during which no other import or undo of the same family may start. */
export const RUNNING_STATUSES = ['importing', 'undoing'];

const ADDRESS_PATTERN = /\S@\S+\.\S|(\p{Nd}[ ()./-]*){7}/u;

/** Every member can read a person's name, so it must not contain a phone number or an email address. */
export const inviteeNameField = nameField.pipe(
  z.string().refine((name) => !ADDRESS_PATTERN.test(name), 'nameHasAddress'),
);
