import * as z from 'zod';
import { idField, textField } from '../fields.js';
import { parseLifeDate } from '../lifeDate.js';

export const PERSON_NAME_MAX = 200;
export const PLACE_MAX = 500;
export const NOTES_MAX = 100_000;
export const SEXES = ['f', 'm', 'u'];
export const DEATH_FIELDS = ['deceased', 'deathDate', 'deathPlace'];

/** The editable fields of a person, with the value that a missing field stands for. */
export const EMPTY_PROFILE = {
  givenName: '',
  surname: '',
  birthName: '',
  sex: 'u',
  birthDate: null,
  birthPlace: '',
  deceased: false,
  deathDate: null,
  deathPlace: '',
  notes: '',
  photoId: null,
};

const PROFILE_FIELDS = Object.keys(EMPTY_PROFILE);

function parseDateInput(text, context) {
  if (!text) return null;
  const { date, problem } = parseLifeDate(text);
  if (problem) context.addIssue({ code: 'custom', message: problem });
  return date;
}

const lifeDateField = textField(100).nullable().default(null).transform(parseDateInput);

/** Validates a profile. Dates may be typed text or stored life dates; the output holds life dates. */
export const profileSchema = z
  .object({
    givenName: textField(PERSON_NAME_MAX).default(''),
    surname: textField(PERSON_NAME_MAX).default(''),
    birthName: textField(PERSON_NAME_MAX).default(''),
    sex: z.enum(SEXES).default('u'),
    birthDate: lifeDateField,
    birthPlace: textField(PLACE_MAX).default(''),
    deceased: z.boolean().default(false),
    deathDate: lifeDateField,
    deathPlace: textField(PLACE_MAX).default(''),
    notes: textField(NOTES_MAX).default(''),
    photoId: idField.nullable().default(null),
  })
  .refine(({ givenName, surname }) => givenName || surname, { path: ['givenName'], error: 'nameRequired' })
  .overwrite((profile) => getProfile(profile));

/** Returns the editable fields of `person`, with defaults for those that are missing. */
export function getProfile(person) {
  const profile = Object.fromEntries(
    PROFILE_FIELDS.map((field) => [field, person[field] ?? EMPTY_PROFILE[field]]),
  );
  return { ...profile, deceased: DEATH_FIELDS.some((field) => Boolean(profile[field])) };
}

/** Returns the names of the fields whose values differ between two profiles. */
export const listChangedFields = (before, after) =>
  PROFILE_FIELDS.filter((field) => before[field] !== after[field]);

/**
 * Three-way merge: applies the difference between `base` and `edited` to `current`. Returns the merged `profile`
 * and `conflicts`, the fields that `current` changed to another value. `DEATH_FIELDS` are applied as one unit.
 */
export function mergeProfiles({ base, edited, current }) {
  const changedFields = listChangedFields(base, edited);
  const hasDeathChange = changedFields.some((field) => DEATH_FIELDS.includes(field));
  const fields = [...new Set([...changedFields, ...(hasDeathChange ? DEATH_FIELDS : [])])];
  return {
    profile: { ...current, ...Object.fromEntries(fields.map((field) => [field, edited[field]])) },
    conflicts: fields.filter((field) => current[field] !== base[field] && current[field] !== edited[field]),
  };
}

/** Splits a display name at its last space into `{givenName, surname}`. */
export function splitDisplayName(displayName) {
  const spaceIndex = displayName.lastIndexOf(' ');
  if (spaceIndex === -1) return { givenName: displayName, surname: '' };
  return { givenName: displayName.slice(0, spaceIndex), surname: displayName.slice(spaceIndex + 1) };
}

/** Returns the given name and surname, or '' for a person with neither. */
export const getFullName = ({ givenName, surname }) => [givenName, surname].filter(Boolean).join(' ');
