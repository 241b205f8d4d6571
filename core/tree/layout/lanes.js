import { firstWhere } from './firstWhere.js';

const CLEARANCE = 6;

/**
 * Gives each run `{left, right}` a `lane` below every earlier run that it overlaps, and returns the
 * number of lanes.
 */
export function assignLanes(runs) {
  // Each step holds the lanes taken from its x to the next step's.
  const steps = [{ x: -Infinity, taken: 0 }];
  let laneCount = 0;
  for (const run of runs) {
    const left = run.left - CLEARANCE;
    const right = run.right + CLEARANCE;
    const first = firstWhere(steps, ({ x }) => x >= left);
    let end = first;
    run.lane = steps[first - 1].taken;
    for (; end < steps.length && steps[end].x <= right; end++)
      run.lane = Math.max(run.lane, steps[end].taken);
    steps.splice(
      first,
      end - first,
      { x: left, taken: run.lane + 1 },
      { x: right, taken: steps[end - 1].taken },
    );
    laneCount = Math.max(laneCount, run.lane + 1);
  }
  return laneCount;
}
