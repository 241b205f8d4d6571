const slackOf = ({ upper, lower }) => lower.row - upper.row - 1;

/** Moves a cluster the way that most of its ties pull, until one is taut, and joins the two. */
function settle(cluster) {
  cluster.ties = cluster.ties.filter(({ upper, lower }) => upper.cluster !== lower.cluster);
  let pull = 0;
  let above = null;
  let below = null;
  for (const tie of cluster.ties) {
    if (tie.upper.cluster === cluster) {
      pull++;
      if (!below || slackOf(tie) < slackOf(below)) below = tie;
    } else {
      pull--;
      if (!above || slackOf(tie) < slackOf(above)) above = tie;
    }
  }
  if (!cluster.ties.length) return;
  const shift = pull > 0 ? slackOf(below) : 0 - slackOf(above);
  const host = (pull > 0 ? below.lower : above.upper).cluster;
  for (const member of cluster.members) {
    member.row += shift;
    member.cluster = host;
    host.members.push(member);
  }
  for (const tie of cluster.ties) host.ties.push(tie);
  cluster.ties = [];
}

/**
 * Gives each block a row below its parents', keeping the lines between them short, so that in-laws sit
 * just above their child. `pairs` are `{upper, lower}` block numbers, and the upper is the smaller.
 */
export function assignRows(blockCount, pairs) {
  const blocks = Array.from({ length: blockCount }, () => {
    const block = { row: 0, cluster: null };
    block.cluster = { members: [block], ties: [] };
    return block;
  });
  for (const { upper, lower } of pairs) {
    const tie = { upper: blocks[upper], lower: blocks[lower] };
    tie.upper.cluster.ties.push(tie);
    tie.lower.cluster.ties.push(tie);
  }
  for (const block of blocks) {
    for (const { upper } of block.cluster.ties) {
      if (upper !== block) block.row = Math.max(block.row, upper.row + 1);
    }
  }

  // Small clusters move first, so that no block moves more than a logarithmic number of times.
  let clusters = blocks.map(({ cluster }) => cluster).reverse();
  for (let limit = 1; clusters.length; limit *= 2) {
    for (const cluster of clusters) if (cluster.members.length <= limit) settle(cluster);
    clusters = clusters.filter(({ ties }) => ties.length);
  }
  return blocks.map(({ row }) => row);
}
