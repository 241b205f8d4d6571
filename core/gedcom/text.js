import { decodeHTML } from 'entities';

const NEEDS_TIDYING = /[^ -?A-~]| {2}/;

/** GEDCOM 5 doubles every @, and GEDCOM 7 only one that opens the line. */
const unescape = (value, file) => value.replace(file.version >= 7 ? /^@@/gm : /@@/g, '@').normalize();

export const oneLine = (text) => (text ?? '').replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** With \n for every kind of line break, and no other control character but the tab. */
export const plainLines = (text) =>
  (text ?? '')
    .replace(/\r\n|[\v\f\r\u0085\u2028\u2029]/g, '\n')
    .replace(/[^\P{Cc}\t\n]/gu, '')
    .trim();

/** A name or a place. */
export const readPhrase = (value, file) =>
  NEEDS_TIDYING.test(value) ? oneLine(unescape(value, file)) : value.trim();

/** MyHeritage writes notes as HTML. In our own export, markup is what someone typed. */
export function readNoteText(value, file) {
  const isHtml = !file.isOurs && /^\s*<(p|div)[ >]/i.test(value);
  const text = isHtml
    ? decodeHTML(
        value.replace(/<(br ?\/?|\/p|\/div|\/li|\/tr)>\n?/gi, '\n').replace(/<\/?[a-z][^<>]*>/gi, ''),
      )
    : value;
  return unescape(plainLines(text), file);
}
