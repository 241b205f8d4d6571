import { firstAtLeast } from '../lists.js';

const CLEARANCE = 6;
const FAR_LEFT = -1e9;

/**
 * Gives each run `{left, right}` a `lane` below every earlier run that it overlaps, and returns the
 * number of lanes.
 */
export function assignLanes(runs) {
  // Each step holds the lanes taken from its `key`, an x, to the next step's.
  const steps = [{ key: FAR_LEFT, taken: 0 }];
  let laneCount = 0;
  for (const run of runs) {
    if (run.left === run.right) continue;
    const left = run.left - CLEARANCE;
    const right = run.right + CLEARANCE;
    const first = firstAtLeast(steps, left);
    let end = first;
    run.lane = steps[first - 1].taken;
    for (; end < steps.length && steps[end].key <= right; end++)
      run.lane = Math.max(run.lane, steps[end].taken);
    steps.splice(
      first,
      end - first,
      { key: left, taken: run.lane + 1 },
      { key: right, taken: steps[end - 1].taken },
    );
    laneCount = Math.max(laneCount, run.lane + 1);
  }
  return laneCount;
}
