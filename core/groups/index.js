import { isZip, markedEncoding } from '../gedcom/packing.js';
import { Refusal, refuseUnless } from '../refusal.js';
import { fold } from '../text.js';
import { baseName, openArchive } from './archive.js';
import { refuseIfTooLarge, refuseIfTooMany } from './limits.js';
import { tidy, toMember } from './member.js';
import { MessengerExport, readMessenger } from './messenger.js';
import { readPasted } from './pasted.js';
import { findHeader, readTable } from './table.js';
import { readTelegram, TelegramExport } from './telegram.js';
import { readVCards } from './vcard.js';
import { readWhatsApp } from './whatsapp.js';
import { findStyle } from './whatsappLines.js';

export { GROUP_MAX_BYTES, GROUP_MAX_PEOPLE } from './limits.js';

// Chat assistants wrap a copied list in Markdown code fences.
const CODE_FENCE_LINE = /^```\w*[ \t]*$/gm;

function open(input, chatId) {
  if (typeof input === 'string') return open(new TextEncoder().encode(input));
  const given = ArrayBuffer.isView(input) ? input : new Uint8Array(input);
  const { bytes, name } = isZip(given) ? openArchive(given, chatId) : { bytes: given, name: '' };
  refuseIfTooLarge(bytes.length);
  return { text: new TextDecoder(markedEncoding(bytes) ?? 'utf-8').decode(bytes), name };
}

function readJson(text, chatId) {
  let json;
  try {
    json = JSON.parse(text);
  } catch (cause) {
    throw Object.assign(new Refusal('groupCutShort'), { cause });
  }
  const messenger = MessengerExport.safeParse(json);
  if (messenger.success) return readMessenger(messenger.data);
  const telegram = TelegramExport.safeParse(json);
  refuseUnless(telegram.success, 'groupUnreadable');
  return readTelegram(telegram.data, chatId);
}

/** Goes by what the text holds, since pasted text has no name and files get renamed. */
function readText(text, fileNames, chatId) {
  const start = text.slice(0, 4096).trimStart();
  refuseUnless(!start.includes('\0') && !/^(%PDF|\{\\rtf|0 HEAD|<\?xml)/.test(start), 'groupUnreadable');
  refuseUnless(!/^<(!doctype|html)/i.test(start), 'groupHtmlExport');
  if (/^BEGIN:VCARD/i.test(start)) return readVCards(text);
  if (/^(\{|\[\s*[{"\]])/.test(start)) return readJson(text, chatId);
  const style = findStyle(text);
  if (style) return readWhatsApp(text, style, fileNames);
  const header = findHeader(text);
  return header ? readTable(text, header) : readPasted(text);
}

/** Relatives share names, and they share telephones. Only someone with both the same is listed twice. */
function withoutRepeats(members) {
  const keyOf = ({ name, phone, email }, index) =>
    phone || email ? [fold(name ?? ''), phone, email].join('\n') : index;
  return [...new Map(members.map((member, index) => [keyOf(member, index), member])).values()];
}

/**
 * The people in a chat export, a contacts file or pasted text. `region` is the country of numbers that have
 * no calling code, and `chatId` answers the refusal `groupSeveralChats`.
 */
export function readGroupList(input, fileName, { region, chatId } = {}) {
  const { text, name } = open(input, chatId);
  const fileNames = [name, fileName ?? ''].map((path) => tidy(baseName(path)));
  const { source, groupName, people } = readText(text.replace(CODE_FENCE_LINE, ''), fileNames, chatId);
  refuseIfTooMany(people.length);
  const members = people
    .map((person) => toMember(person, region))
    .filter((member) => Object.values(member).some(Boolean));
  refuseUnless(members.length, 'groupNobodyFound');
  refuseUnless(!members.some((member) => member.name?.includes('\ufffd')), 'groupNotUtf8');
  return { source, groupName: tidy(groupName ?? '') || null, members: withoutRepeats(members) };
}
