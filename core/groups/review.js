import * as z from 'zod';
import { readAddress } from '../address.js';
import { describeIssue } from '../fields.js';
import { inviteeNameField } from '../imports.js';
import { Refusal } from '../refusal.js';
import { fold } from '../text.js';
import { getLinkedMemberIds, isClaimable } from '../tree/access.js';
import { getFullName } from '../tree/person.js';

function validateAddress(address, region, context) {
  try {
    if (address) readAddress(address, region);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    context.addIssue({ code: 'custom', message: error.reason });
  }
}

/** Returns the schema of `{name, address}`, where `address` may be empty. `region` is as in `readAddress`. */
export const createInviteeSchema = (region) =>
  z.object({
    name: inviteeNameField,
    address: z
      .string()
      .trim()
      .superRefine((address, context) => validateAddress(address, region, context)),
  });

/** Converts the `members` of `readGroupList` to editable rows, each `{id, name, address}`. */
export const createInviteeRows = (members) =>
  members.map(({ name, phone, email, unread }, index) => ({
    id: String(index),
    name: name ?? '',
    address: phone ?? email ?? unread ?? '',
  }));

/** Returns a Map from folded full name to the persons of that name. */
export const indexPersonsByName = (persons) =>
  Map.groupBy(persons.filter(getFullName), (person) => fold(getFullName(person)));

/** Returns the persons called `name` whom an invite can link to. */
export const findInvitableNamesakes = (personsByName, name) =>
  (personsByName.get(fold(name)) ?? []).filter(
    (person) => isClaimable(person) && getLinkedMemberIds(person).length === 0,
  );

/**
 * Returns `rows` with `isMember`, `isSelected`, the tree `person` to link to (or null) and the first `problem` (or
 * null). Unless a row sets `isSelected`, a member's namesake is deselected. Unless it sets `personId`, it links to a
 * person only if the name occurs once in `rows` and once in the tree.
 */
export function reviewInvitees(rows, { members, personsByName, region }) {
  const schema = createInviteeSchema(region);
  const memberNames = new Set(members.map(({ displayName }) => fold(displayName)));
  const rowsByName = Map.groupBy(rows, ({ name }) => fold(name));

  return rows.map((row) => {
    const name = fold(row.name);
    const isMember =
      memberNames.has(name) || (personsByName.get(name) ?? []).some(({ memberId }) => memberId);
    const namesakes = findInvitableNamesakes(personsByName, name);
    const isUnambiguous = namesakes.length === 1 && rowsByName.get(name).length === 1;
    const { personId = isUnambiguous ? namesakes[0].id : null, isSelected = !isMember } = row;
    const issue = schema.safeParse(row).error?.issues[0];
    return {
      ...row,
      isMember,
      isSelected,
      person: namesakes.find(({ id }) => id === personId) ?? null,
      problem: issue ? describeIssue(issue) : null,
    };
  });
}
