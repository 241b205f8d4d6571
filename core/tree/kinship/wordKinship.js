const NOUNS = {
  ancestor: { f: 'mother', m: 'father', u: 'parent' },
  descendant: { f: 'daughter', m: 'son', u: 'child' },
  sibling: { f: 'sister', m: 'brother', u: 'sibling' },
  auntOrUncle: { f: 'aunt', m: 'uncle', u: 'aunt or uncle' },
  nieceOrNephew: { f: 'niece', m: 'nephew', u: 'niece or nephew' },
  partner: { f: 'wife', m: 'husband', u: 'spouse' },
  relative: { u: 'relative' },
  self: { u: 'self' },
};

const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(
  ' ',
);
const TIMES = ['once', 'twice', 'three times', 'four times', 'five times'];

function numbered(count) {
  const isTeen = Math.floor(count / 10) % 10 === 1;
  return `${count}${(!isTeen && ['st', 'nd', 'rd'][(count % 10) - 1]) || 'th'}`;
}

const greats = (count) => (count > 2 ? `${numbered(count)} great-` : 'great-'.repeat(count));

function wordCousin({ up, down }) {
  const degree = Math.min(up, down) - 1;
  const removes = Math.abs(up - down);
  const cousin = `${ORDINALS[degree - 1] ?? numbered(degree)} cousin`;
  if (removes) return `${cousin} ${TIMES[removes - 1] ?? `${removes} times`} removed`;
  return cousin;
}

function wordNoun({ role, sex, up, down }) {
  const noun = NOUNS[role][sex] ?? NOUNS[role].u;
  const generations = Math.max(up, down);
  if (generations < 2) return noun;
  return `${greats(generations - 2)}${up && down ? '' : 'grand'}${noun}`;
}

function wordPart(part) {
  if (part.role === 'cousin') return wordCousin(part);
  const noun = wordNoun(part);
  // In everyday speech, only the closest relatives are called half or adoptive.
  const isClose = Math.max(part.up, part.down) === 1;
  switch (part.kind) {
    case 'half':
      return isClose ? `half-${noun}` : noun;
    case 'adoptive':
      return isClose ? `${part.up ? 'adoptive' : 'adopted'} ${noun}` : noun;
    case 'step':
      return isClose ? `step${noun}` : `step-${noun}`;
    case 'foster':
    case 'former':
      return `${part.kind} ${noun}`;
    case 'partner':
      return 'partner';
    case 'inLaw':
      return `${noun}-in-law`;
    case 'byMarriage':
      return `${noun} by marriage`;
    default:
      return noun;
  }
}

/** A term that ends in "removed" or "by marriage" cannot take a possessive. */
function wordOwner(part) {
  if (part.role === 'cousin' && part.up !== part.down) return "distant cousin's";
  return `${part.kind === 'byMarriage' ? wordNoun(part) : wordPart(part)}'s`;
}

/** A kinship's term in lower-case English: "great-aunt", "wife's cousin". */
export function wordKinship(term) {
  const words = [...term.slice(0, -1).map(wordOwner), wordPart(term[term.length - 1])].join(' ');
  return term.length > 1 ? words.replace(/first cousin(?='s|$)/g, 'cousin') : words;
}
