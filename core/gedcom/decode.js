import { refuseUnless } from '../refusal.js';
import { decodeAnsel, isAnselAccent } from './ansel.js';
import { markedEncoding } from './packing.js';

/** What to offer when a file leaves its code page in doubt. `script` names the label in the dictionary. */
export const CODE_PAGES = [
  ['windows-1252', 'western'],
  ['windows-1250', 'centralEuropean'],
  ['windows-1251', 'cyrillic'],
  ['windows-1253', 'greek'],
  ['windows-1254', 'turkish'],
  ['windows-1255', 'hebrew'],
  ['windows-1256', 'arabic'],
  ['windows-1257', 'baltic'],
  ['windows-1258', 'vietnamese'],
  ['windows-874', 'thai'],
  ['iso-8859-2', 'centralEuropeanIso'],
  ['ibm866', 'cyrillicDos'],
  ['macintosh', 'westernMac'],
  ['utf-8', 'unicode'],
  ['ansel', 'ansel'],
].map(([id, script]) => ({ id, script }));

const HEADER_BYTES = 65536;
const CONC = [...'CONC '].map((letter) => letter.charCodeAt(0));
const isCodePage = (id) => CODE_PAGES.some((page) => page.id === id);
const isLineEnd = (unit) => unit === 10 || unit === 13;
const isLevelOrBlank = (unit) => unit === 32 || unit === 9 || (unit >= 48 && unit <= 57);

/** Some programs wrap a long line in the middle of a character. This takes out just those CONC breaks. */
function joinSplitCharacters(units, isSplit) {
  let joined = null;
  let length = 0;
  let copied = 0;
  for (let at = units.indexOf(CONC[0]); at !== -1; at = units.indexOf(CONC[0], at + 1)) {
    if (units[at + 1] !== CONC[1] || !CONC.every((unit, offset) => units[at + offset] === unit)) continue;
    let lineEnd = at;
    while (isLevelOrBlank(units[lineEnd - 1])) lineEnd--;
    if (!isLineEnd(units[lineEnd - 1])) continue;
    while (isLineEnd(units[lineEnd - 1])) lineEnd--;
    if (!isSplit(units[lineEnd - 1], units[at + CONC.length])) continue;
    joined ??= units.map((unit) => unit);
    joined.set(units.subarray(copied, lineEnd), length);
    length += lineEnd - copied;
    copied = at + CONC.length;
  }
  if (!joined) return units;
  joined.set(units.subarray(copied), length);
  return joined.subarray(0, length + units.length - copied);
}

function decodeAs(encoding, bytes) {
  if (encoding === 'ansel') return decodeAnsel(joinSplitCharacters(bytes, isAnselAccent));
  if (encoding === 'utf-8') {
    const text = new TextDecoder().decode(bytes);
    if (!text.includes('\ufffd')) return text;
    return new TextDecoder().decode(joinSplitCharacters(bytes, (_, next) => (next & 0xc0) === 0x80));
  }
  if (!encoding.startsWith('utf-16')) return new TextDecoder(encoding).decode(bytes);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const units = new Uint16Array(bytes.length >> 1).map((_, at) =>
    view.getUint16(at * 2, encoding === 'utf-16le'),
  );
  return new TextDecoder('utf-16le').decode(
    joinSplitCharacters(units, (_, next) => (next & 0xfc00) === 0xdc00),
  );
}

/** The code page that a CHAR line names, or null for a name such as ANSI, which stands for many. */
function namedCodePage(declared) {
  if (!declared || /^(UTF|UNICODE)/.test(declared)) return 'utf-8';
  if (declared === 'ANSEL') return 'ansel';
  if (declared.startsWith('MAC')) return 'macintosh';
  const number = /\d{3,4}(-\d)?$/.exec(declared)?.[0];
  return (number && CODE_PAGES.find(({ id }) => id.endsWith(number))?.id) ?? null;
}

/** GEDCOM allows UTF-16 with no mark: the "0" that opens every file then gives the byte order. */
function unmarkedUtf16([first, second]) {
  if (first === 0x30 && second === 0) return 'utf-16le';
  return first === 0 && second === 0x30 ? 'utf-16be' : null;
}

/** The file's text, and the `encoding` notice when its code page is the admin's to choose. */
export function decodeGedcom(bytes, chosen) {
  refuseUnless(!chosen || isCodePage(chosen), 'gedcomUnknownCodePage', { codePage: chosen });
  const marked = markedEncoding(bytes) ?? unmarkedUtf16(bytes);
  if (marked) return { text: decodeAs(marked, bytes), notice: null };

  const header = new TextDecoder().decode(bytes.subarray(0, HEADER_BYTES));
  const declared =
    /^[ \t]*1[ \t]+CHAR(?:ACTER)?[ \t]+(.{1,40})/im.exec(header)?.[1].trim().toUpperCase() ?? null;
  const named = namedCodePage(declared);
  const codePage = chosen || named || 'windows-1252';
  const text = decodeAs(codePage, bytes);
  const inDoubt = chosen || (named ? text.includes('\ufffd') : /[\u0080-\uffff]/.test(text));
  return { text, notice: inDoubt ? { code: 'encoding', declared, codePage } : null };
}
