import { strToU8 } from 'fflate';
import * as z from 'zod';

const DELETED = /^(Facebook[ -](user|Nutzer(\/?in)?)|Usuario de Facebook)$/i;

// Messenger escapes each UTF-8 byte as if it were a character. Only such runs are decoded, so that text
// which another tool has mended stays as it is.
const ESCAPED = /[\xc2-\xdf][\x80-\xbf]|[\xe0-\xef][\x80-\xbf]{2}|[\xf0-\xf4][\x80-\xbf]{3}/g;
const Escaped = z
  .string()
  .transform((text) =>
    text.normalize('NFC').replace(ESCAPED, (run) => new TextDecoder().decode(strToU8(run, true))),
  );

/** Ordinary chats have `title` and `{name}`; encrypted ones have `threadName` and bare names. */
export const MessengerExport = z.object({
  title: Escaped.nullish(),
  threadName: z.string().nullish(),
  participants: z.array(z.union([z.object({ name: Escaped }), z.string().transform((name) => ({ name }))])),
});

export const readMessenger = ({ title, threadName, participants }) => ({
  source: 'messenger',
  groupName: title ?? threadName?.replace(/_\d{1,3}$/, ''),
  people: participants.filter(({ name }) => !DELETED.test(name)),
});
