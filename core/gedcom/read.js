import { Refusal, refuseUnless } from '../refusal.js';
import { decodeGedcom } from './decode.js';
import { readFamily } from './families.js';
import { readIndividual } from './individuals.js';
import { leaveOut } from './leftOut.js';
import { GEDCOM_MAX_PEOPLE, refuseIfTooLarge, refuseIfTooManyLinks } from './limits.js';
import { isZip, listZip } from './packing.js';
import { finishPersons } from './persons.js';
import { childValue, findChild, forEachRecord } from './records.js';
import { freeId, readRelations } from './relations.js';
import { OUR_SOURCE } from './write.js';

const OPENING = /^[ \t\ufeff]*0[ \t]+(HEAD|@[^@\r\n]+@[ \t]+(INDI|FAM))\b/im;

function unpack(bytes) {
  if (!isZip(bytes)) return bytes;
  const trees = listZip(bytes, 'gedcomDamagedZip').filter(({ name }) => /\.ged(com)?$/i.test(name));
  const standard = trees.find(({ name }) => name === 'gedcom.ged');
  refuseUnless(trees.length, 'gedcomNotInZip');
  refuseUnless(standard || trees.length === 1, 'gedcomSeveralInZip', { count: trees.length });
  const tree = standard ?? trees[0];
  refuseIfTooLarge(tree.size);
  return tree.read();
}

function addFamily(record, file) {
  const id = freeId(record.id ?? '@FAM@', file.families);
  if (id !== record.id) file.count('repeatedIds');
  file.families.set(id, readFamily(record, id, file));
}

function readRecords(text, count) {
  const file = {
    version: 5.5,
    isOurs: false,
    individuals: new Map(),
    families: new Map(),
    sharedNotes: new Map(),
    persons: [],
    notes: [],
    compactDates: [],
    unreadDates: [],
    namedPartners: [],
    partnerLinks: [],
    count,
  };
  let ended = false;
  forEachRecord(text, count, (record) => {
    if (ended) count('recordsAfterEnd');
    else if (record.tag === 'INDI') readIndividual(record, file);
    else if (record.tag === 'FAM') addFamily(record, file);
    else if (record.tag === 'NOTE' || record.tag === 'SNOTE') file.sharedNotes.set(record.id, record.value);
    else if (record.tag === 'TRLR') ended = true;
    else if (record.tag === 'HEAD') {
      file.isOurs = childValue(record, 'SOUR') === OUR_SOURCE;
      const format = findChild(record, 'GEDC');
      if (format) file.version = parseFloat(childValue(format, 'VERS'));
    } else leaveOut(record, count);
    if (file.persons.length > GEDCOM_MAX_PEOPLE)
      throw new Refusal('gedcomTooManyPeople', { limit: GEDCOM_MAX_PEOPLE });
    refuseIfTooManyLinks(
      file.individuals.size + file.families.size + file.partnerLinks.length + file.namedPartners.length,
    );
  });
  refuseUnless(ended, 'gedcomCutShort');
  return file;
}

/** Reads a .ged or .gdz file. `codePage` is the admin's answer to the `encoding` notice. */
export function readGedcom(bytes, { codePage } = {}) {
  const unpacked = unpack(ArrayBuffer.isView(bytes) ? bytes : new Uint8Array(bytes));
  refuseIfTooLarge(unpacked.length);
  const { text, notice } = decodeGedcom(unpacked, codePage);
  refuseUnless(OPENING.test(text.slice(0, 8192)), 'gedcomNotGedcom');

  const counts = new Map();
  const count = (code) => counts.set(code, (counts.get(code) ?? 0) + 1);
  for (let at = text.indexOf('\ufffd'); at !== -1; at = text.indexOf('\ufffd', at + 1))
    count('damagedCharacters');
  const file = readRecords(text, count);
  const persons = finishPersons(file);
  const { relations, placeholders } = readRelations(file);
  const notices = [...counts].map(([code, total]) => ({ code, count: total }));
  return {
    persons: persons.concat(placeholders),
    relations,
    notices: notice ? [notice, ...notices] : notices,
  };
}
