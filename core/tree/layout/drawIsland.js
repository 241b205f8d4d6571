import { sortShort } from '../lists.js';
import { drawUnions } from './drawUnions.js';
import { portAt, xOf } from './node.js';
import { assignLanes } from './lanes.js';
import { createLine } from './lines.js';
import { CARD_HEIGHT, CARD_WIDTH, LANE_GAP, LANE_MARGIN } from './sizes.js';

// Upright lines keep to tracks this wide, and step aside by these amounts when theirs is taken.
const TRACK = 3;
const SIDESTEPS = [0, 10, -10, 20, -20, 30, -30];
// The same parents may have broods of several kinds, and each needs a stem of its own.
const STEM_OFFSETS = [0, 6, -6, 10, -10];
// A lone line this near to upright is drawn upright, with no kink.
const SNAP = 12;

const copyPoint = ({ x, y }) => ({ x, y });

function stemOf(node, fan) {
  const middle = xOf(node, fan.port);
  if (node.fans[0] === fan) return middle;
  const sharing = node.fans.filter(({ port }) => port === fan.port);
  // The second stem stands on the side of its own children.
  const [end] = (sharing[1] ?? fan).ends;
  const offset = STEM_OFFSETS[sharing.indexOf(fan)] ?? 0;
  return xOf(end.node, end.port) < middle ? middle - offset : middle + offset;
}

/** The horizontal run of each fan under a row, in the order that keeps their lines from crossing. */
function listRuns(row, trails, startOf) {
  const runs = [];
  for (const node of row) {
    for (const fan of node.fans) {
      const targets = fan.ends.map((end) => xOf(end.node, end.port));
      const trail = trails.get(node) ?? [{ x: stemOf(node, fan), y: startOf(fan.brood.parents) }];
      const { x } = trail[trail.length - 1];
      if (targets.length === 1 && Math.abs(targets[0] - x) <= SNAP) targets[0] = x;
      const left = targets.reduce((a, b) => Math.min(a, b), x);
      const right = targets.reduce((a, b) => Math.max(a, b), x);
      runs.push({ left, right, lane: 0, x, heading: right - x > x - left ? 1 : -1, fan, trail, targets });
    }
  }
  // Of two runs heading the same way, the one that starts further along goes above.
  const heading = (way) =>
    sortShort(
      runs.filter((run) => run.heading === way),
      (a, b) => a.x - b.x,
    );
  return heading(-1).concat(heading(1).reverse());
}

/** Gives a function that finds a run an x to drop at, where it merges with no other family's line. */
function reserveTracks(runs) {
  const trackOf = (x) => Math.round(x / TRACK) | 0;
  // The deepest lane that a line in each track reaches.
  const depths = new Map();
  for (const { x, lane } of runs) depths.set(trackOf(x), lane);
  const isFree = (track, lane) => !(depths.get(track) > lane);
  return (run, target) => {
    let x = target;
    for (let i = 0; i < SIDESTEPS.length; i++) {
      x = run.x < target ? target - SIDESTEPS[i] : target + SIDESTEPS[i];
      const track = trackOf(x);
      if (isFree(track - 1, run.lane) && isFree(track, run.lane) && isFree(track + 1, run.lane)) break;
    }
    depths.set(trackOf(x), runs.length);
    return x;
  };
}

/** Draws the lines from one row down to the next, and gives the y of that row's top. */
function drawFans({ tree, lines, trails }, row, { bottom, startOf }) {
  const runs = listRuns(row, trails, startOf);
  const nextTop = bottom + 2 * LANE_MARGIN + Math.max(0, assignLanes(runs) - 1) * LANE_GAP;
  const findTrack = reserveTracks(runs);
  for (const run of runs) {
    const { brood, ends } = run.fan;
    const y = bottom + LANE_MARGIN + run.lane * LANE_GAP;
    ends.forEach(({ node, person }, i) => {
      const x = findTrack(run, run.targets[i]);
      const turns =
        x === run.x
          ? []
          : [
              { x: run.x, y },
              { x, y },
            ];
      if (node.members.length) {
        // Packing moves each line's points, so no two lines may share one.
        const points = run.trail.map(copyPoint).concat(turns, [{ x, y: nextTop }]);
        lines.push(createLine(tree, brood, brood.parents, person, points));
      } else trails.set(node, run.trail.concat(turns));
    });
  }
  return nextTop;
}

/** Turns an island's placed rows into `{cards, lines}`, and notes each person's card in `cardOf`. */
export function drawIsland(tree, rows, cardOf) {
  const cards = [];
  // `trails` holds the points so far of each line that is passing through a row.
  const drawing = { tree, cardOf, lines: [], trails: new Map() };
  let top = 0;
  rows.forEach((row, generation) => {
    const y = top + CARD_HEIGHT / 2;
    for (const node of row) {
      node.members.forEach((person, seat) => {
        const x = xOf(node, portAt(node, seat));
        cardOf[person] = {
          id: tree.persons[person].id,
          x,
          y,
          width: CARD_WIDTH,
          height: CARD_HEIGHT,
          generation,
        };
        cards.push(cardOf[person]);
      });
    }
    top = drawFans(drawing, row, drawUnions(drawing, row, y));
  });
  return { cards, lines: drawing.lines };
}
