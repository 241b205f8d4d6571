/**
 * Follows the cheapest of a list of costs while all those from some index on are lowered, again and
 * again. A cost can never win once a later one is as low, so only a rising staircase of them is kept.
 */
export class Staircase {
  constructor(capacity) {
    this.rise = new Int32Array(capacity);
    this.stepBefore = new Int32Array(capacity);
    this.stepFrom = new Int32Array(capacity);
    this.last = 0;
    this.cheapest = 0;
    this.least = 0;
  }

  reset(costs, last) {
    const { rise, stepBefore, stepFrom } = this;
    let cheapest = last;
    for (let i = last; i >= 0; i--) {
      if (costs[i] < costs[cheapest]) {
        rise[cheapest] = costs[cheapest] - costs[i];
        stepBefore[cheapest] = i;
        cheapest = i;
      }
      stepFrom[i] = cheapest;
    }
    this.last = last;
    this.cheapest = cheapest;
    this.least = costs[cheapest];
  }

  /** Adds `amount` to the costs before `index`, and takes it from the rest. */
  tilt(index, amount) {
    this.least += index > this.cheapest ? amount : -amount;
    if (index <= this.cheapest || index > this.last) return;
    const { rise, stepBefore, stepFrom } = this;
    let step = index;
    while (stepFrom[step] !== step) step = stepFrom[step];
    rise[step] -= 2 * amount;
    while (step !== this.cheapest && rise[step] <= 0) {
      const beaten = stepBefore[step];
      stepFrom[beaten] = step;
      if (beaten === this.cheapest) {
        this.least += rise[step];
        this.cheapest = step;
      } else {
        rise[step] += rise[beaten];
        stepBefore[step] = stepBefore[beaten];
      }
    }
  }
}
