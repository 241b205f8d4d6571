import { MAX_LINES_IN_RECORD } from './limits.js';

const NO_CHILDREN = [];
const FREE_TEXT = new Set(['NOTE', 'SNOTE', 'TEXT']);
const AT_SIGN = 64;

// Found by their letters packed into a number, these tags need no new string and compare at once.
const COMMON_TAGS = new Map(
  'INDI NAME GIVN SURN SEX BIRT DEAT DATE PLAC FAMC FAMS FAM HUSB WIFE CHIL MARR NOTE CONC CONT SOUR'
    .split(' ')
    .map((tag) => [[...tag].reduce((packed, letter) => (packed << 7) | letter.charCodeAt(0), 0), tag]),
);

const isBlank = (code) => code === 32 || code === 9;
const isDigit = (code) => code >= 48 && code <= 57;
const isLower = (code) => code >= 97 && code <= 122;
const isTagCode = (code) => (code >= 65 && code <= 90) || code === 95 || isDigit(code) || isLower(code);

/** `LEVEL [@ID@] TAG [VALUE]`, or null. Read code by code, as this is where a large file's time goes. */
function readLine(text, start, end) {
  let at = start;
  let level = 0;
  while (isDigit(text.charCodeAt(at))) level = level * 10 + text.charCodeAt(at++) - 48;
  if (at === start || level > 99 || !isBlank(text.charCodeAt(at))) return null;
  while (isBlank(text.charCodeAt(at))) at++;

  let id = null;
  if (text.charCodeAt(at) === AT_SIGN) {
    const idStart = at++;
    while (at < end && text.charCodeAt(at) !== AT_SIGN) at++;
    if (at === end) return null;
    id = text.slice(idStart, ++at);
    while (isBlank(text.charCodeAt(at))) at++;
  }

  const tagStart = at;
  let packed = 0;
  for (let code; isTagCode((code = text.charCodeAt(at))); at++) packed = (packed << 7) | code;
  if (at === tagStart || (at < end && text.charCodeAt(at) > 32)) return null;
  const tag = (at - tagStart <= 4 && COMMON_TAGS.get(packed)) || text.slice(tagStart, at).toUpperCase();
  return { level, id, tag, value: text.slice(at + 1, end), children: NO_CHILDREN };
}

/** Puts a line under its parent, among the lines still `open` above it. */
function attach(line, open) {
  const continues = line.tag === 'CONC' || line.tag === 'CONT';
  // Some programs put CONT beside its note instead of under it.
  if (continues && line.level === open.at(-1).level && FREE_TEXT.has(open.at(-1).tag)) line.level++;
  while (open[open.length - 1].level >= line.level) open.pop();
  const parent = open[open.length - 1];
  if (continues) {
    parent.value += line.tag === 'CONT' ? `\n${line.value}` : line.value;
    return;
  }
  if (parent.children === NO_CHILDREN) parent.children = [line];
  else parent.children.push(line);
  open.push(line);
}

/**
 * Hands over one record at a time, as `{id, tag, value, children}` with CONC and CONT joined, so that the
 * whole file is never held as a tree.
 */
export function forEachRecord(fileText, count, visit) {
  const text = fileText.replace(/\r(?!\n)/g, '\n');
  const open = [];
  let lines = 0;
  for (let start = 0; start < text.length; start++) {
    const code = text.charCodeAt(start);
    if (code <= 32 || code === 0xfeff) continue;
    let end = text.indexOf('\n', start);
    if (end === -1) end = text.length;
    if (text.charCodeAt(end - 1) === 13) end--;

    const line = readLine(text, start, end);
    if (line?.level === 0) {
      if (open.length) visit(open[0]);
      while (open.length) open.pop();
      open.push(line);
      lines = 0;
    } else if (line && open.length && ++lines <= MAX_LINES_IN_RECORD) attach(line, open);
    // Some sites write the line breaks of a note as they are, without CONT.
    else if (!line && FREE_TEXT.has(open.at(-1)?.tag)) open.at(-1).value += `\n${text.slice(start, end)}`;
    else count('strayLines');
    start = end;
  }
  if (open.length) visit(open[0]);
}

/** The value of a line's first child with this tag, or ''. */
export function childValue(line, tag) {
  for (const child of line.children) if (child.tag === tag) return child.value.trim();
  return '';
}

/** Programs write `DIV N` and `DEAT N` for what did not happen. */
export const isDenied = (line) => /^no?$/i.test(line.value.trim());
