import { assembleRules } from '../../scripts/rules.js';

export const SELECTOR_PATH = 'mutation/selected';

const FAMILY_PATH = '/families/{familyId}';
const STATEMENT_PATTERN = /^ *match (\S+) \{$|^ *allow ([a-z, ]+): if ([^;]+);|^ *\}$/gm;
const METHOD_GROUPS = { read: ['get', 'list'], write: ['create', 'update', 'delete'] };
const SELECTOR_FUNCTION = `function isMutant(id) {
  return get(/databases/$(database)/documents/${SELECTOR_PATH}).data.id == id;
}`;

/** Splits `expression` at each `operator` that is outside all brackets. */
function splitAtTopLevel(expression, operator) {
  const operands = [];
  let depth = 0;
  for (const part of expression.split(operator)) {
    operands.push(depth === 0 ? part : operands.pop() + operator + part);
    depth += part.split(/[([{]/).length - part.split(/[)\]}]/).length;
  }
  return operands;
}

function buildPathPattern(matchPath) {
  return new RegExp(`^${matchPath.replace(/\/\{\w+=\*\*\}/, '.*').replace(/\{\w+\}/g, '[^/]+')}$`);
}

/**
 * Returns `{mutants, instrumentedRules}`. Each `allow` has one mutant that replaces its whole condition with `true`,
 * and one per operand of its top-level `&&`. `instrumentedRules` contains all of them, and the document at
 * SELECTOR_PATH enables one, so the emulator compiles the rules only once.
 */
export async function createMutants() {
  const mutants = [];
  let parentPath = '';
  let matchPath = '';

  function instrumentAllow(methodList, condition) {
    function addMutant(expression, label) {
      const id = mutants.length + 1;
      mutants.push({
        id,
        name: `${matchPath.replace(`${FAMILY_PATH}/`, '')} | ${methodList} | ${label}`,
        methods: methodList.split(', ').flatMap((method) => METHOD_GROUPS[method] ?? method),
        pathPattern: buildPathPattern(matchPath),
      });
      return `(isMutant(${id}) || (${expression}))`;
    }
    function instrumentAlternative(alternative) {
      const operands = splitAtTopLevel(alternative, ' && ');
      if (operands.length === 1) return alternative;
      return operands.map((operand) => addMutant(operand, `without ${operand}`)).join(' && ');
    }
    const alternatives = splitAtTopLevel(condition, ' || ').map(instrumentAlternative);
    return `allow ${methodList}: if ${addMutant(alternatives.join(' || '), 'always true')};`;
  }

  function instrumentStatement(statement, path, methodList, condition) {
    if (condition) return instrumentAllow(methodList, condition.replace(/\/\/.*/g, '').replace(/\s+/g, ' '));
    if (path?.startsWith('/databases/')) return `${statement}\n${SELECTOR_FUNCTION}`;
    // A closing brace has no `path`. Only the family's `match` contains other `match` blocks.
    matchPath = parentPath + (path ?? '');
    if (path === FAMILY_PATH) parentPath = FAMILY_PATH;
    return statement;
  }

  const instrumentedRules = (await assembleRules()).replace(STATEMENT_PATTERN, instrumentStatement);
  // Two statements with the same path and methods can produce the same name.
  for (const duplicates of Map.groupBy(mutants, ({ name }) => name).values()) {
    duplicates.slice(1).forEach((mutant, index) => (mutant.name += ` (${index + 2})`));
  }
  return { mutants, instrumentedRules };
}
