import { compare, profilesOf } from './likeness.js';
import { addTo } from './relatives.js';

const NEIGHBOURS = 16;
const MATCHES_PER_PERSON = 3;
const POSSIBLE_SCORE = 2;
const LIKELY_SCORE = 4;

const blocksOf = ({ birth, death, parents, spouses }) =>
  [
    'any namesake',
    birth?.day,
    birth && `born ${Math.floor(birth.year / 4)}`,
    death && `died ${death.day ?? death.year}`,
    ...[...parents.slice(0, 2), ...spouses.slice(0, 2)].map((relative) => relative.given[0]),
  ].filter(Boolean);

/**
 * Pairs each namesake from the file with the last few in each of their blocks. The work stays linear however
 * common a name is, and the narrow blocks still bring a true pair together.
 */
function forEachCandidate(namesakes, visit) {
  const seen = { tree: new Map(), file: new Map() };
  const lastIn = (block) =>
    [seen.tree, seen.file].flatMap((side) => side.get(block)?.slice(-NEIGHBOURS) ?? []);
  for (const profile of namesakes) {
    const blocks = blocksOf(profile);
    if (profile.where === 'file') for (const other of new Set(blocks.flatMap(lastIn))) visit(profile, other);
    for (const block of blocks) addTo(seen[profile.where], block, profile);
  }
}

function isWorthAsking(one, other, score) {
  if (score >= POSSIBLE_SCORE) return true;
  if (!one.surnames.length || other.where === 'file') return false;
  // A member's own card often holds a name and nothing else.
  return score > 0 || one.deceased === other.deceased;
}

/**
 * People in a file who may be someone earlier in it, or someone in the family's tree, best first for each:
 * `{personId, otherId, where: 'file' | 'tree', confidence: 'likely' | 'possible', reasons}`. None is certain.
 */
export function findDuplicates(incoming, existing = { persons: [], relations: [] }) {
  const profiles = profilesOf(existing, 'tree').concat(profilesOf(incoming, 'file'));
  const namesakes = new Map();
  for (const profile of profiles) {
    for (const surname of new Set(profile.surnames.length ? profile.surnames : [''])) {
      addTo(namesakes, `${profile.given[0]} ${surname}`, profile);
    }
  }

  const matches = new Map();
  for (const group of namesakes.values()) {
    if (group.length === 1) continue;
    forEachCandidate(group, (one, other) => {
      const likeness = compare(one, other);
      if (!likeness || !isWorthAsking(one, other, likeness.score)) return;
      const best = (matches.get(one) ?? []).filter((match) => match.other !== other);
      best.push({ other, ...likeness });
      matches.set(one, best.sort((a, b) => b.score - a.score).slice(0, MATCHES_PER_PERSON));
    });
  }

  return profiles.flatMap((profile) =>
    (matches.get(profile) ?? []).map(({ other, score, reasons }) => ({
      personId: profile.id,
      otherId: other.id,
      where: other.where,
      confidence: score >= LIKELY_SCORE ? 'likely' : 'possible',
      reasons,
    })),
  );
}
