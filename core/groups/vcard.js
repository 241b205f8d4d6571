import { strToU8 } from 'fflate';
import quotedPrintable from 'quoted-printable';
import { Refusal, refuseUnless } from '../refusal.js';

// ical.js stops at the bare parameters and soft line breaks of vCard 2.1, which is what Android writes.
const PROPERTY = /^(?:[\w-]{1,40}\.)?([\w-]{1,40})((?:"[^"]*"|[^:"]){0,500}):(.*)$/s;
const isQuotedPrintable = (line) => /^[^:]{0,500}QUOTED-PRINTABLE/i.test(line);

function unfold(text) {
  const lines = [];
  for (const row of text.split(/\r*\n|\r/)) {
    const pieces = lines.at(-1);
    if (pieces?.at(-1).endsWith('=') && isQuotedPrintable(pieces[0])) pieces.push('\r\n', row);
    else if (pieces?.[0] && /^[ \t]/.test(row)) pieces.push(row.slice(1));
    else lines.push([row]);
  }
  return lines.map((pieces) => pieces.join('').trim());
}

function decode({ parameters, value }) {
  if (!isQuotedPrintable(parameters)) return value;
  const charset = /CHARSET=([\w-]+)/i.exec(parameters)?.[1] ?? 'utf-8';
  try {
    return new TextDecoder(charset).decode(strToU8(quotedPrintable.decode(value), true));
  } catch (cause) {
    throw Object.assign(new Refusal('groupNotUtf8'), { cause });
  }
}

const unescape = (text) => text.replace(/\\(.)/g, (_, letter) => (/n/i.test(letter) ? ' ' : letter));

// An invite goes by text message, so a mobile number comes first and a fax last.
const rank = ({ parameters }) =>
  2 * /CELL|MOBILE|IPHONE|WAID/i.test(parameters) + /PREF/i.test(parameters) - 4 * /FAX/i.test(parameters);

function readCard(properties) {
  const all = (key) =>
    properties
      .filter((property) => property.key === key)
      .sort((a, b) => rank(b) - rank(a))
      .map(decode);
  const parts = (key) => (all(key)[0] ?? '').split(/(?<!\\);/).map(unescape);
  const [surname, given, middle, , suffix] = parts('N');
  return {
    name:
      parts('FN').join(';') ||
      [given, middle, surname, suffix].join(' ').trim() ||
      parts('NICKNAME')[0] ||
      parts('ORG')[0],
    addresses: [...all('TEL'), ...all('EMAIL')].map((address) => address.replace(/^tel:|;.*/gi, '')),
    isGroup: [...all('KIND'), ...all('X-ADDRESSBOOKSERVER-KIND')].some((kind) => /^group$/i.test(kind)),
  };
}

export function readVCards(text) {
  const cards = [];
  let properties = null;
  for (const line of unfold(text)) {
    const [, name, parameters, value] = PROPERTY.exec(line) ?? [];
    const key = name?.toUpperCase();
    if (key === 'BEGIN') properties = [];
    else if (key !== 'END') properties?.push({ key, parameters, value });
    else if (properties) {
      cards.push(readCard(properties));
      properties = null;
    }
  }
  refuseUnless(!properties, 'groupCutShort');
  return {
    source: 'vcard',
    groupName: cards.find((card) => card.isGroup)?.name,
    people: cards.filter((card) => !card.isGroup),
  };
}
