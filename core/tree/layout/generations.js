import { append, NONE } from '../lists.js';

const leavesCluster = ({ upper, lower }) => upper.cluster !== lower.cluster;
const slackOf = ({ upper, lower }) => lower.row - upper.row - 1;

/** Moves a cluster the way that most of its ties pull, until one is taut, and joins the two. */
function settle(cluster) {
  const { members, ties } = cluster;
  cluster.ties = NONE;
  let pull = 0;
  let above = null;
  let below = null;
  for (let i = 0; i < ties.length; i++) {
    const tie = ties[i];
    if (!leavesCluster(tie)) continue;
    if (tie.upper.cluster === cluster) {
      pull++;
      if (!below || slackOf(tie) < slackOf(below)) below = tie;
    } else {
      pull--;
      if (!above || slackOf(tie) < slackOf(above)) above = tie;
    }
  }
  if (!above && !below) return;
  const shift = pull > 0 ? slackOf(below) : 0 - slackOf(above);
  const host = (pull > 0 ? below.lower : above.upper).cluster;
  for (let i = 0; i < members.length; i++) {
    members[i].row += shift;
    members[i].cluster = host;
    host.members = append(host.members, members[i]);
  }
  for (let i = 0; i < ties.length; i++) if (leavesCluster(ties[i])) host.ties = append(host.ties, ties[i]);
}

/**
 * Gives each block a row below its parents', keeping the lines between them short, so that in-laws sit
 * just above their child. `ties` are `{upper, lower}` blocks, of which the upper is the earlier.
 */
export function assignRows(blocks, ties) {
  blocks.forEach((block) => (block.cluster = { members: [block], ties: NONE }));
  ties.forEach((tie) => {
    tie.upper.cluster.ties = append(tie.upper.cluster.ties, tie);
    tie.lower.cluster.ties = append(tie.lower.cluster.ties, tie);
  });
  const pushDown = ({ upper, lower }) => (lower.row = Math.max(lower.row, upper.row + 1));
  blocks.forEach(({ cluster }) => cluster.ties.forEach(pushDown));

  // Small clusters move first, so that no block moves more than a logarithmic number of times.
  let clusters = blocks.map(({ cluster }) => cluster).reverse();
  for (let limit = 1; clusters.length; limit *= 2) {
    clusters.forEach((cluster) => cluster.members.length <= limit && settle(cluster));
    clusters = clusters.filter(({ ties }) => ties.length);
  }
}
