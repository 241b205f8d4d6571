const tags = (code, list) => list.split(' ').map((tag) => [tag, code]);

const NOTICE_BY_TAG = new Map([
  // A program's own bookkeeping, which nobody would miss.
  ...tags(null, 'SUBM SUBN CHAN CREA RIN UID _UID _UPD'),
  ...tags('leftOutSources', 'SOUR REPO'),
  ...tags('leftOutMedia', 'OBJE _PHOTO'),
  ...tags('leftOutNames', 'NAME NICK ALIA NPFX NSFX FONE ROMN TRAN _MARNM _AKA'),
  ...tags('leftOutNotes', 'NOTE SNOTE'),
  ...tags('leftOutFacts', 'BIRT DEAT BURI CREM ADOP BAPM BARM BASM BLES CHR CHRA CONF FCOM ORDN NATU EMIG'),
  ...tags('leftOutFacts', 'IMMI CENS PROB WILL GRAD RETI EVEN FACT CAST DSCR EDUC IDNO NATI NCHI NMR OCCU'),
  ...tags('leftOutFacts', 'PROP RELI RESI SSN TITL CAUS MARR DIV DIVF ANUL ENGA MARB MARC MARL MARS'),
]);

/** Counts a line that the tree has no place for, with everything under it, as one thing left out. */
export function leaveOut(line, count) {
  const code = NOTICE_BY_TAG.get(line.tag);
  if (code !== null) count(code ?? 'leftOutOther');
}
