import * as z from 'zod';

// Pieces of input schemas, shared by forms and the server. An error is the name of a refusal.

// Firestore throws on an id of the form `__name__`.
const hasNoReservedId = (path) => !path.split('/').some((id) => id.startsWith('__') && id.endsWith('__'));

export const idField = z
  .string()
  .regex(/^[\w@-][\w@.-]{0,199}$/)
  .refine(hasNoReservedId);
export const pathField = z.string().max(400).refine(hasNoReservedId);

/** Free text as typed, less the space around it. */
export const textField = (max) => z.string().trim().max(max, 'tooLong');

/** One required line, with pasted line breaks, doubled spaces and invisible marks tidied. */
export const lineField = (max) =>
  z
    .string()
    .overwrite((text) =>
      text
        .normalize()
        .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .min(1, 'required')
    .max(max, 'tooLong');

/** The first thing wrong with an input, as a refusal's reason and values. */
export function describeIssue(issue) {
  const reason = /^\w+$/.test(issue.message) ? issue.message : 'badInput';
  return { reason, values: { field: issue.path.join('.'), limit: issue.maximum ?? issue.minimum ?? null } };
}
