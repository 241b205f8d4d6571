import { MAX_LINES_IN_RECORD } from './limits.js';

const FREE_TEXT = new Set(['NOTE', 'SNOTE', 'TEXT']);
const AT_SIGN = 64;

// Found by their letters packed into a number, these tags need no new string and compare at once.
const COMMON_TAGS = new Map(
  'INDI NAME GIVN SURN SEX BIRT DEAT DATE PLAC FAMC FAMS FAM HUSB WIFE CHIL MARR NOTE CONC CONT SOUR'
    .split(' ')
    .map((tag) => [[...tag].reduce((packed, letter) => (packed << 7) | letter.charCodeAt(0), 0), tag]),
);

const isBlank = (code) => code === 32 || code === 9 || code === 0xa0;
const isDigit = (code) => code >= 48 && code <= 57;
const isLower = (code) => code >= 97 && code <= 122;
const isTagCode = (code) => (code >= 65 && code <= 90) || code === 95 || isDigit(code) || isLower(code);

/** `LEVEL [@ID@] TAG [VALUE]`, or null. Read code by code, as this is where a large file's time goes. */
function readLine(text, start, end) {
  let at = start;
  let code = text.charCodeAt(at);
  let level = 0;
  for (; isDigit(code); code = text.charCodeAt(++at)) level = level * 10 + code - 48;
  if (at === start || level > 99 || !isBlank(code)) return null;
  while (isBlank(code)) code = text.charCodeAt(++at);

  let id = null;
  if (code === AT_SIGN) {
    const idStart = at++;
    while (at < end && text.charCodeAt(at) !== AT_SIGN) at++;
    if (at === end) return null;
    id = text.slice(idStart, at + 1);
    do code = text.charCodeAt(++at);
    while (isBlank(code));
  }

  const tagStart = at;
  let packed = 0;
  for (; isTagCode(code); code = text.charCodeAt(++at)) packed = (packed << 7) | code;
  if (at === tagStart || (code > 32 && !isBlank(code))) return null;
  const tag = (at - tagStart <= 4 && COMMON_TAGS.get(packed)) || text.slice(tagStart, at).toUpperCase();
  return {
    level,
    id,
    tag,
    value: at < end ? text.slice(at + 1, end) : '',
    parent: null,
    child: null,
    next: null,
  };
}

/** Puts a line in its record, after the `last` one. Gives the line that is then the last. */
function attach(line, last) {
  const continues = line.tag === 'CONC' || line.tag === 'CONT';
  // Some programs put CONT beside its note instead of under it.
  if (continues && line.level === last.level && FREE_TEXT.has(last.tag)) line.level++;
  let parent = last;
  let elder = null;
  for (; parent.level >= line.level; parent = parent.parent) elder = parent;
  if (continues) {
    parent.value += line.tag === 'CONT' ? `\n${line.value}` : line.value;
    return last;
  }
  line.parent = parent;
  if (elder) elder.next = line;
  else parent.child = line;
  return line;
}

/**
 * Hands over one record at a time with CONC and CONT joined, so that the whole file is never held as a tree.
 * A line is `{id, tag, value, child, next}`: its first child and its next sibling, which spares an array each.
 */
export function forEachRecord(fileText, count, visit) {
  const text = fileText.includes('\r') ? fileText.replace(/\r\n?/g, '\n') : fileText;
  let record = null;
  let last = null;
  let lines = 0;
  for (let start = 0; start < text.length; start++) {
    const code = text.charCodeAt(start);
    if (code <= 32 || code === 0xfeff) continue;
    let end = text.indexOf('\n', start);
    if (end === -1) end = text.length;

    const line = readLine(text, start, end);
    if (line?.level === 0) {
      if (record) visit(record);
      record = last = line;
      lines = 0;
    } else if (line && record && ++lines <= MAX_LINES_IN_RECORD) last = attach(line, last);
    // Some sites write the line breaks of a note as they are, without CONT.
    else if (!line && FREE_TEXT.has(last?.tag)) last.value += `\n${text.slice(start, end)}`;
    else count('strayLines');
    start = end;
  }
  if (record) visit(record);
}

export function findChild(line, tag) {
  let { child } = line;
  while (child && child.tag !== tag) child = child.next;
  return child;
}

export const childValue = (line, tag) => findChild(line, tag)?.value.trim() ?? '';

/** Programs write `DIV N` and `DEAT N` for what did not happen. */
export const isDenied = (line) => /^no?$/i.test(line.value.trim());
