import * as fc from 'fast-check';

/** Checks a property on the same generated cases in every run. PORCHLIGHT_SEED tries others. */
export const holds = (property, options) =>
  fc.assert(property, { seed: Number(process.env.PORCHLIGHT_SEED ?? 1), ...options });
