import { LONGEST_NAME } from './limits.js';
import { tidy, tidyName } from './member.js';
import { readEvent } from './whatsappEvents.js';

// Dates follow the phone's language, and only the order of lines matters here. So a stamp is a run of
// numbers, in any digits, with a little punctuation or a word for "p.m." between them.
const NUMBER = '\\p{Nd}{1,4}';
const FILLER = '[^\\p{Nd}\\]]';
const DATE = `${NUMBER}(?:\\p{Cf}?[./年月년월-][\\p{Cf}\\s]?${NUMBER}){2}`;
const moreNumbers = (range) => `(?:${FILLER}{1,16}${NUMBER}){${range}}?${FILLER}{0,20}?`;
const STAMP = `${DATE}${moreNumbers('2,3')}|${NUMBER}:${NUMBER}${FILLER}{1,8}${DATE}`;
const STYLES = [
  new RegExp(`^[\\p{Cf} ]*\\[(?<stamp>${FILLER}{0,4}${NUMBER}${moreNumbers('3,5')})\\]\\p{Cf}*\\s`, 'u'),
  new RegExp(`^[\\p{Cf} ]*(?<stamp>${STAMP})\\s\\p{Cf}*[-–]\\s`, 'u'),
  new RegExp(`^[\\p{Cf} ]*(?<stamp>${STAMP}): `, 'u'),
];
const CLOCK = /\p{Nd}(?::|\sh\s)\p{Nd}{2}|\s\p{Nd}{1,2}\.\p{Nd}{2}/u;
const SENDER = new RegExp(`^(.{1,${LONGEST_NAME}}?)(?::(?:\\s|$)|：)`);
const MARK = '\u200e';

/** The stamp that opens this chat's lines, or undefined when the text is no chat. */
export function findStyle(text) {
  for (const line of text.slice(0, 8192).split(/[\r\n]+/, 20)) {
    const style = STYLES.find((pattern) => CLOCK.test(pattern.exec(line)?.groups.stamp ?? ''));
    if (style) return style;
  }
}

// In `Ana created group "Trip: Rome"`, the colon is inside a quotation and ends no sender's name.
const opensQuotation = (text) => (text.match(/["“”„«»]/g)?.length ?? 0) % 2 === 1;

function readLine(body) {
  const [lead, label] = SENDER.exec(body) ?? [];
  if (!lead || opensQuotation(label)) return { sender: null, event: readEvent(tidy(body)) };
  const sender = tidyName(label);
  // On iOS a mark opens whatever the app wrote itself: system lines, and stand-ins for attachments.
  if (body[lead.length] !== MARK) return { sender, typed: true };
  const text = tidy(body.slice(lead.length));
  return { sender, text, event: readEvent(text) };
}

/** The chat's stamped lines. What people typed is not kept. */
export function readLines(text, style) {
  const lines = [];
  for (const [line] of text.matchAll(/[^\r\n]+/g)) {
    const stamp = style.exec(line);
    if (stamp && CLOCK.test(stamp.groups.stamp)) lines.push(readLine(line.slice(stamp[0].length)));
  }
  return lines;
}
