import { firstAtLeast } from '../lists.js';

const CLEARANCE = 6;
const MOST_ORDERED_LANES = 24;
const FAR_LEFT = -1e9;

/** Puts each run below every earlier one that it overlaps. */
function stackInOrder(runs) {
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

/** Uses the fewest lanes: from left to right, each run takes a lane that another has left. */
function packTightly(runs) {
  const byEnd = [...runs].sort((a, b) => a.right - b.right);
  let ended = 0;
  let laneCount = 0;
  for (const run of [...runs].sort((a, b) => a.left - b.left)) {
    run.lane = byEnd[ended].right + 2 * CLEARANCE < run.left ? byEnd[ended++].lane : laneCount++;
  }
  return laneCount;
}

/**
 * Gives each run `{left, right}` a `lane` that no overlapping run has, and returns the number of lanes.
 * Earlier runs stay above later ones, unless that would push the rows too far apart.
 */
export function assignLanes(runs) {
  const laneCount = stackInOrder(runs);
  return laneCount > MOST_ORDERED_LANES ? packTightly(runs) : laneCount;
}
