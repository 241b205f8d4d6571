import { listZip } from '../gedcom/packing.js';
import { refuseUnless } from '../refusal.js';
import { refuseIfTooLarge } from './limits.js';

// Best first. A chat's archive also holds whatever was sent in it, such as other people's contact cards.
const LISTS = [
  /^_chat\.txt$/i,
  /WhatsApp.*\.txt$/i,
  /^(result|message_1)\.json$/i,
  /\.txt$/i,
  /\.json$/i,
  /\.(vcf|csv)$/i,
];

export const baseName = (path) => path.split(/[\\/]/).at(-1);

/** The one file in an exported archive that tells who is in the group. */
export function openArchive(bytes, chatId) {
  const files = listZip(bytes, 'groupDamagedZip');
  const lists = LISTS.map((pattern) => files.filter(({ name }) => pattern.test(baseName(name)))).find(
    (found) => found.length,
  );
  refuseUnless(lists, 'groupNotInZip');
  const list = lists.length === 1 ? lists[0] : lists.find(({ name }) => name === chatId);
  refuseUnless(list, 'groupSeveralChats', {
    chats: lists.map(({ name }) => ({
      id: name,
      name: baseName(name.replace(/\/(result|message_1)\.json$/i, '')),
    })),
  });
  refuseIfTooLarge(list.size);
  return { bytes: list.read(), name: list.name };
}
