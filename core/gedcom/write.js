import { writeGedcomDate } from './dates.js';
import { groupFamilies } from './groupFamilies.js';
import { exportId } from './identity.js';
import { addTo } from './relatives.js';
import { oneLine, plainLines } from './text.js';

export const OUR_SOURCE = 'PORCHLIGHT';

const HEADER = [
  '0 HEAD',
  `1 SOUR ${OUR_SOURCE}`,
  '2 NAME Porchlight',
  '1 SUBM @SUBMITTER@',
  '1 GEDC',
  '2 VERS 5.5.1',
  '2 FORM LINEAGE-LINKED',
  '1 CHAR UTF-8',
  '0 @SUBMITTER@ SUBM',
  '1 NAME Porchlight',
];
const COUPLE_LINES = { married: '1 MARR Y', partner: '1 _MSTAT Partners', former: '1 DIV Y' };
// PEDI knows no step-parent, and has one value for both parents. _FREL and _MREL are the usual way round that.
const PEDIGREES = { adoptive: 'adopted', foster: 'foster' };
const RELATIONSHIPS = { birth: 'Natural', adoptive: 'Adopted', step: 'Step', foster: 'Foster' };
// A line holds 255 characters, doubled @ signs included. Readers trim lines, so no break touches a space.
const PIECE = /.{1,120}$|.{0,119}\S(?=\S)|.{1,120}/gu;

/** Text goes out only through here, so nothing that a person typed can start a line of its own. */
function textLines(level, tag, text) {
  const rows = plainLines(text);
  if (!rows) return [];
  return rows.split('\n').flatMap((row, rowIndex) =>
    (row.match(PIECE) ?? ['']).map((piece, index) => {
      const lead = index || rowIndex ? `${level + 1} ${index ? 'CONC' : 'CONT'}` : `${level} ${tag}`;
      return piece ? `${lead} ${piece.replaceAll('@', '@@')}` : lead;
    }),
  );
}

const withoutSlashes = (text) => oneLine(text?.replaceAll('/', ' '));

const nameLines = (givenName, surname) => [
  textLines(1, 'NAME', `${withoutSlashes(givenName)} /${withoutSlashes(surname)}/`.trim()),
  textLines(2, 'GIVN', oneLine(givenName)),
  textLines(2, 'SURN', oneLine(surname)),
];

function eventLines(tag, date, place, happened) {
  const details = [...textLines(2, 'DATE', writeGedcomDate(date)), ...textLines(2, 'PLAC', oneLine(place))];
  if (details.length) return [`1 ${tag}`, details];
  return happened ? `1 ${tag} Y` : [];
}

const personLines = (person) => [
  nameLines(person.givenName, person.surname),
  person.birthName ? [nameLines(person.givenName, person.birthName), '2 TYPE birth'] : [],
  `1 SEX ${{ f: 'F', m: 'M' }[person.sex] ?? 'U'}`,
  eventLines('BIRT', person.birthDate, person.birthPlace),
  eventLines('DEAT', person.deathDate, person.deathPlace, person.deceased),
  textLines(1, 'NOTE', person.notes),
  person.unknown ? '1 _PLACEHOLDER Y' : [],
];

function familyLines({ partners, kind, placeholder, children }, ids) {
  const isWife = (index) => index === 1 || (partners.length === 1 && partners[0].sex === 'f');
  const kindLine = (childKind, index) => `2 ${isWife(index) ? '_MREL' : '_FREL'} ${RELATIONSHIPS[childKind]}`;
  return [
    placeholder ? [] : partners.map(({ id }, index) => `1 ${isWife(index) ? 'WIFE' : 'HUSB'} ${ids.get(id)}`),
    partners.length === 2 ? (COUPLE_LINES[kind] ?? '1 _COUPLE N') : [],
    children.map(({ id, kinds }) => [
      `1 CHIL ${ids.get(id)}`,
      kinds.every((childKind) => childKind === 'birth') ? [] : kinds.map(kindLine),
    ]),
  ];
}

const joinLines = (lines) => `${lines.flat(Infinity).join('\r\n')}\r\n`;

/** A tree as the bytes of a GEDCOM 5.5.1 file in UTF-8. */
export function writeGedcom(tree) {
  const ids = new Map(tree.persons.map(({ id }) => [id, exportId(id)]));
  const links = new Map();
  const unwritten = new Set();

  const families = groupFamilies(tree).map((family, index) => {
    // The reader names a placeholder after its family, so the family carries the placeholder's id.
    const familyId = family.placeholder ? ids.get(family.partners[0].id) : `@FAMILY${index + 1}@`;
    if (family.placeholder) unwritten.add(family.partners[0]);
    for (const { id } of family.partners) addTo(links, id, `1 FAMS ${familyId}`);
    for (const { id, kinds } of family.children) {
      const pedigree = kinds[0] === kinds.at(-1) && PEDIGREES[kinds[0]];
      addTo(links, id, [`1 FAMC ${familyId}`, pedigree ? `2 PEDI ${pedigree}` : []]);
    }
    return joinLines([`0 ${familyId} FAM`, familyLines(family, ids)]);
  });
  const persons = tree.persons
    .filter((person) => !unwritten.has(person))
    .map((person) =>
      joinLines([`0 ${ids.get(person.id)} INDI`, personLines(person), links.get(person.id) ?? []]),
    );

  return new TextEncoder().encode(
    joinLines(HEADER) + persons.join('') + families.join('') + joinLines(['0 TRLR']),
  );
}
