import Papa from 'papaparse';
import { refuseUnless } from '../refusal.js';
import { fold } from '../text.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADINGS = Object.entries({
  saved: /^(saved|contact) ?name$/,
  full: /^((full|member|participant|your|your full) ?)?names?$|^nombre completo$|^(member|participant|person|who|nom)$/,
  given: /^(first|given|fore) ?name$|^(first|vorname|nombre|prenom)$/,
  middle: /^(middle|additional) ?name$/,
  surname: /^(last|family|sur) ?name$|^(last|nachname|apellidos?)$/,
  shown: /^(public|public ?display|display|push|whatsapp|profile|nick|user) ?name$/,
  callingCode: /^(country|calling|dial) ?code$/,
  mobile:
    /^(mobile|cell|whatsapp|movil|celular|handy|mobil|telefono movil) ?(phone|telefon)? ?(number|no|nummer)?$/,
  phone:
    /^((home|primary|business|work|other|contact|formatted) )?((tele)?phone|tel|telefono?|number|numero)( de telefono)? ?(number|no|nummer)?( ?\d+)?( value)?$/,
  email: /^((home|primary|work) )?(e ?mail|correo)( ?(address|adresse|electronico|value|\d)){0,3}$/,
});

function columnOf(heading) {
  const words = fold(heading.slice(0, 40))
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
  return HEADINGS.find(([, pattern]) => pattern.test(words))?.[0];
}

const parse = (text, delimiter, preview) =>
  Papa.parse(text.replace(/\r\n?/g, '\n').replaceAll(`${delimiter} "`, `${delimiter}"`), {
    delimiter,
    preview,
    newline: '\n',
  });

/** The row that names the most columns, which a title may stand above. Null when the text is no table. */
export function findHeader(text) {
  let best = null;
  for (const delimiter of DELIMITERS) {
    parse(text.slice(0, 32768), delimiter, 20).data.forEach((cells, row) => {
      const columns = cells.map(columnOf);
      const named = columns.filter(Boolean).length;
      const holdsData = cells.some((cell) => /@|\d{3}/.test(cell));
      if (!holdsData && named > (best?.named ?? 0)) best = { delimiter, row, columns, named };
    });
  }
  return best;
}

function withCallingCode(number, code) {
  if (!code || !/^[\d ()./-]+$/.test(number) || number.startsWith('00')) return [number];
  return number.startsWith(code) ? [`+${number}`, `+${code} ${number}`] : [`+${code} ${number}`];
}

function readRow(cells, columns) {
  // Google joins several values with :::, and spreadsheets guard a number with ' or ="…".
  const values = (column) =>
    cells
      .filter((_, index) => columns[index] === column)
      .flatMap((cell) => cell.split(':::'))
      .map((value) => value.trim().replace(/^'(?=[+\d])|^="(.*)"$/, '$1'))
      .filter((value) => !/^(|-|n\/a|#n\/a|null)$/i.test(value));
  const [saved, full, given, middle, surname, shown, code] = [
    'saved',
    'full',
    'given',
    'middle',
    'surname',
    'shown',
    'callingCode',
  ].map((column) => values(column)[0]);
  // "Name" beside only "Surname" or only "Vorname" is the other half of the name.
  const isHalf =
    columns.includes('given') !== columns.includes('surname') && !full?.includes(given ?? surname);
  const joined = (isHalf ? [given, full, surname] : [given, middle, surname]).join(' ').trim();
  const numbers = [...values('mobile'), ...values('phone')];
  return {
    name: saved || (!isHalf && full) || joined || shown,
    addresses: [
      ...numbers.flatMap((number) => withCallingCode(number, code?.match(/[1-9]\d*/)?.[0])),
      ...values('email'),
    ],
  };
}

export function readTable(text, { delimiter, row, columns }) {
  const { data, errors } = parse(text, delimiter);
  const unclosed = errors.find(({ code }) => code === 'MissingQuotes');
  refuseUnless(!unclosed, 'groupUnclosedQuote', { row: unclosed?.row + 1 });
  const heading = data[row].join();
  const rows = data.slice(row + 1).filter((cells) => cells.some(Boolean) && cells.join() !== heading);
  return { source: 'csv', people: rows.map((cells) => readRow(cells, columns)) };
}
