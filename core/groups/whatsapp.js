import { refuseIfTooMany } from './limits.js';
import { tidyName } from './member.js';
import { readLines } from './whatsappLines.js';

const NOBODY =
  /^(?:you|du|dich|tú|\d+ (?:others?|weitere.*|.*más))$|^(?:this|the|a|diese|die) (?:group|gruppe)\b/i;
const FILE_NAME =
  /^(?:WhatsApp[ -]Chat (?:with|mit|-)|Chat de WhatsApp con) (.+?)(?: ?\(\d+\))?\.(?:txt|zip)$/i;
const MOST_PIECES_IN_NAME = 4;

/** "Ana, Fermín Ortigal y Solano y Luz". Those who wrote are known whole, and a list has just one "and". */
function splitList(list, separator, known) {
  if (!list) return [];
  const pieces = list.split(separator);
  const lastComma = pieces.findLastIndex((piece, index) => index % 2 === 1 && piece[0] === ',');
  const names = [];
  for (let start = 0; start < pieces.length;) {
    const nameTo = (end) => tidyName(pieces.slice(start, end + 1).join(''));
    let end = Math.min(start + 2 * MOST_PIECES_IN_NAME, pieces.length - 1);
    while (end > start && !known.has(nameTo(end))) end -= 2;
    if (!known.has(nameTo(end))) while (end < lastComma && pieces[end + 1][0] !== ',') end += 2;
    names.push(nameTo(end));
    start = end + 2;
  }
  return names;
}

/**
 * Newer iOS exports give the group itself as the sender of system lines. It never types, and it sends either
 * the long notice about encryption that opens a chat in every language, or news of other people.
 */
function findGroupSender(lines) {
  const writers = new Set(lines.filter((line) => line.typed).map((line) => line.sender));
  const isFromGroup = ({ sender, text, event }, index) => {
    if (!sender || writers.has(sender)) return false;
    if (event) return event.title === sender || !text.includes(sender);
    return (
      /end-to-end|extremo a extremo|Ende-zu-Ende/.test(text) || (index === 0 && /^[^<\d]{30,}$/.test(text))
    );
  };
  return lines.find(isFromGroup)?.sender;
}

/** An export has no list of members, so this replays who wrote, joined and left. */
export function readWhatsApp(text, style, fileNames) {
  const lines = readLines(text, style);
  const groupSender = findGroupSender(lines);
  const known = new Set(
    lines.flatMap(({ sender, event }) => [sender, event?.actor && tidyName(event.actor)]),
  );
  const present = new Map();
  // One number is spaced and bracketed in several ways.
  const keyOf = (name) => (/^\+[\d ()-]+$/.test(name) ? name.replace(/\D/g, '') : name);
  const add = (name) => {
    if (!NOBODY.test(name) && !present.has(keyOf(name))) present.set(keyOf(name), { name });
    refuseIfTooMany(present.size);
  };
  let title;

  for (const { sender, event } of lines) {
    if (!event) {
      if (sender && sender !== groupSender) add(sender);
      continue;
    }
    const actor = event.actor && tidyName(event.actor);
    if (actor) add(actor);
    splitList(event.joined, event.separator, known).forEach(add);
    for (const name of splitList(event.gone, event.separator, known)) present.delete(keyOf(name));
    if (event.to) {
      present.delete(keyOf(event.from));
      if (present.has(actor)) present.get(actor).addresses = [event.to];
      else add(event.to);
    }
    title = event.title ?? title;
  }
  const named = fileNames.map((name) => FILE_NAME.exec(name)?.[1]).find(Boolean);
  return { source: 'whatsapp', groupName: title ?? groupSender ?? named, people: [...present.values()] };
}
