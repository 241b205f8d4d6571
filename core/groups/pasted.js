import { refuseUnless } from '../refusal.js';
import { GROUP_MAX_PEOPLE, LONGEST_NAME } from './limits.js';
import { tidy } from './member.js';

const ADDRESS = /[^\s<>(),;:"]{1,64}@[^\s<>(),;:"]+|\(?\+?\(?\p{Nd}(?:[ ()./–-]{0,3}\p{Nd}){6,14}/gu;
const BULLET = /^(?:[-*•·–]|\d{1,3}[.)](?= ?[\p{L}+])) ?/u;
const LABEL = /\b(?:tel|phone|mobile|cell|e-?mail|mailto)\.?:/gi;
// How WhatsApp Web ends the list of members under a group's name.
const YOU = /^(?:you|tú|tu|du|vous|você|jij|вы|أنت)$/i;

const isEmail = (address) => address.includes('@');

function readCell(cell) {
  const text = tidy(cell).replace(BULLET, '');
  const name = text
    .replace(ADDRESS, ' ')
    .replace(LABEL, ' ')
    .replace(/[<([] *[>)\]]| [)\]]/g, ' ')
    .replace(/^[ :–—=/-]+|(?<![ :–—=/(-])[ :–—=/(-]+$/g, '')
    .replace(/^"([^"]*)"?$|^([^"]*)"$/, '$1$2');
  refuseUnless(name.length <= LONGEST_NAME, 'groupUnreadable');
  return { name: /[\p{L}\p{So}]/u.test(name) ? name : '', addresses: text.match(ADDRESS) ?? [] };
}

/** Several people on one line. A bare address belongs to the name before it, if that has none of its kind. */
function readRun(cells) {
  if (cells.length > 1 && YOU.test(cells.at(-1).name)) return cells.slice(0, -1);
  const firstAddress = cells.findIndex(({ addresses }) => addresses.length);
  const namesThenNumbers =
    firstAddress > 1 && cells.slice(firstAddress, firstAddress + 2).every(({ name }) => !name);
  if (namesThenNumbers) return cells;
  const people = [];
  for (const cell of cells) {
    const last = people.at(-1);
    const fits =
      !cell.name && last?.name && !last.addresses.some((one) => isEmail(one) === isEmail(cell.addresses[0]));
    if (fits) last.addresses.push(...cell.addresses);
    else people.push(cell);
  }
  return people;
}

function readLine(line, isOnlyLine) {
  const cells = (line.match(/(?:"[^"]{0,100}"|[^,;\t|،、，])+/g) ?? [])
    .map(readCell)
    .filter(({ name, addresses }) => name || addresses.length);
  const named = cells.filter(({ name }) => name);
  const isOnePerson =
    named.length === 1
      ? !YOU.test(named[0].name)
      : named.length === 2 && !isOnlyLine && !named[0].addresses.length && !YOU.test(named[1].name);
  if (!isOnePerson) return readRun(cells);
  // Two names among many lines are one person's: "Okafor, Ada", or two columns of a spreadsheet.
  const name = named.map((cell) => cell.name).join(line.includes(', ') ? ', ' : ' ');
  return [{ name, addresses: cells.flatMap((cell) => cell.addresses) }];
}

/** Names, numbers and email addresses as people type or paste them: one person a line, or all on one. */
export function readPasted(text) {
  refuseUnless(text.length <= GROUP_MAX_PEOPLE * LONGEST_NAME * 2, 'groupUnreadable');
  refuseUnless(!/"\w+": ?[[{"]/.test(text), 'groupUnreadable');
  const lines = text.split(/[\r\n\u2028]+/).filter((line) => line.trim());
  const people = lines.flatMap((line) => readLine(line, lines.length === 1));
  // Copied from an address book, each name has its number on the line below.
  const alternates =
    people.length === lines.length &&
    people.every(({ name, addresses }, index) =>
      name ? !addresses.length && people[index + 1]?.name === '' : index > 0,
    );
  return { source: 'pasted', people: alternates ? readRun(people) : people };
}
