import { isLineal } from '../buildTree.js';
import { siblingKind } from '../relatives.js';
import { stepsOf } from './routes.js';

// A longer chain, or a long one through distant kin, is more than anyone would say.
const isSayable = (parts) => parts.length <= (parts.every(({ up, down }) => Math.max(up, down) <= 2) ? 3 : 2);

// Runs of close ties that have a name of their own, longest first.
const COMPOUNDS = [
  { roles: ['ancestor', 'partner', 'descendant'], role: 'sibling', kind: 'step' },
  { roles: ['partner', 'sibling', 'partner'], role: 'sibling', kind: 'inLaw' },
  { roles: ['ancestor', 'partner'], role: 'ancestor', kind: 'step', anyDistance: true },
  { roles: ['partner', 'descendant'], role: 'descendant', kind: 'step', anyDistance: true },
  { roles: ['partner', 'ancestor'], role: 'ancestor', kind: 'inLaw' },
  { roles: ['descendant', 'partner'], role: 'descendant', kind: 'inLaw' },
  { roles: ['partner', 'sibling'], role: 'sibling', kind: 'inLaw' },
  { roles: ['sibling', 'partner'], role: 'sibling', kind: 'inLaw' },
  { roles: ['auntOrUncle', 'partner'], role: 'auntOrUncle', kind: 'byMarriage', anyDistance: true },
];

function roleOf(up, down) {
  if (!down) return 'ancestor';
  if (!up) return 'descendant';
  if (up === 1) return down === 1 ? 'sibling' : 'nieceOrNephew';
  return down === 1 ? 'auntOrUncle' : 'cousin';
}

/** Where the leg from `steps[start]` ends: it is one union, or one climb and descent. */
function endOfLeg(steps, start) {
  const [first, second] = [steps[start + 1], steps[start + 2]];
  if (first.move === 'partners') return start + 1;
  const isSibling = first.move === 'parents' && second?.move === 'children';
  if (isSibling && !(isLineal(first) && isLineal(second))) return start + 2;
  let end = start;
  for (const move of ['parents', 'children']) {
    while (steps[end + 1]?.move === move && isLineal(steps[end + 1])) end++;
  }
  return Math.max(end, start + 1);
}

function describeLeg(tree, steps) {
  const last = steps[steps.length - 1];
  const sex = tree.persons[last.person].sex ?? 'u';
  if (last.move === 'partners') return { role: 'partner', kind: last.kind, sex, up: 0, down: 0 };
  const up = last.up - steps[0].up;
  const down = steps.length - 1 - up;
  const kind =
    up && down
      ? siblingKind(tree, steps[up].person, steps[up - 1].person, steps[up + 1].person)
      : (steps.slice(1).find((step) => step.kind !== 'birth')?.kind ?? 'birth');
  return { role: roleOf(up, down), kind, sex, up, down };
}

function fits({ roles, anyDistance }, parts) {
  const fitsRole = ({ role, kind, up, down }, i) => {
    if (role !== roles[i]) return false;
    if (role === 'partner') return kind === 'married';
    return kind !== 'step' && kind !== 'foster' && (anyDistance || Math.max(up, down) === 1);
  };
  return parts.length === roles.length && parts.every(fitsRole);
}

function joinCompounds(parts) {
  const joined = [];
  for (let i = 0; i < parts.length;) {
    const compound = COMPOUNDS.find((each) => fits(each, parts.slice(i, i + each.roles.length)));
    const run = parts.slice(i, i + (compound?.roles.length ?? 1));
    const { role, kind } = compound ?? run[0];
    const total = (field) => run.reduce((sum, part) => sum + part[field], 0);
    joined.push({ role, kind, sex: run[run.length - 1].sex, up: total('up'), down: total('down') });
    i += run.length;
  }
  return joined;
}

/**
 * What a route's last person is to its first, as a chain of `{role, kind, sex, up, down}`:
 * one part for "aunt", two for "wife's cousin".
 */
export function termOfRoute(tree, route) {
  const steps = stepsOf(route);
  const legs = [];
  for (let start = 0; start < route.length;) {
    const end = endOfLeg(steps, start);
    legs.push(describeLeg(tree, steps.slice(start, end + 1)));
    start = end;
  }
  const parts = joinCompounds(legs);
  if (parts.length && isSayable(parts)) return parts;
  const kind = legs.some(({ role }) => role === 'partner') ? 'byMarriage' : null;
  const sex = tree.persons[route.person].sex ?? 'u';
  return [{ role: parts.length ? 'relative' : 'self', kind, sex, up: 0, down: 0 }];
}
