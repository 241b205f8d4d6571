// No request can tell these mutants from the original rule, because another operand implies the removed one.
const EQUIVALENT_NAME_SUFFIXES = [
  // `uid()` fails, and so denies, when `request.auth` is null.
  '| without request.auth != null',
];

export const isEquivalent = ({ name }) => EQUIVALENT_NAME_SUFFIXES.some((suffix) => name.endsWith(suffix));
