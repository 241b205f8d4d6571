/**
 * A "no" that a person should read. `reason` names the sentence (`refusal.REASON` in the app's dictionary),
 * and `values` fills its blanks.
 */
export class Refusal extends Error {
  constructor(reason, values = {}) {
    super(reason);
    this.name = 'Refusal';
    this.reason = reason;
    this.values = values;
  }
}

export function refuseUnless(condition, reason, values) {
  if (!condition) throw new Refusal(reason, values);
}
