// These run in the layout's innermost loops, where an engine without a JIT pays for every iterator.

// Far more than a port's offset, so that offsets only order the ports of one node.
const PLACE = 16384;

/** Where a port lies along its row, for comparing with others. */
export const placeOf = ({ node, port }) => node.place * PLACE + (node.facing > 0 ? port : 0 - port);

/** The same for an edge's far end. */
export const farPlace = ({ node, far }) => node.place * PLACE + (node.facing > 0 ? far : 0 - far);

/** The crossings gained if the `left` edges' node passed the `right` ones', apart from edges to `ignored`. */
export function passingCost(left, right, ignored) {
  let change = 0;
  for (let j = 0; j < right.length; j++) {
    const { node, far } = right[j];
    if (node === ignored) continue;
    for (let i = 0; i < left.length; i++) {
      const edge = left[i];
      if (edge.node === ignored) continue;
      if (edge.node !== node) change += edge.node.place < node.place ? 1 : -1;
      else if (edge.far !== far) change += edge.far < far ? node.facing : -node.facing;
    }
  }
  return change;
}

/** The crossings gained if two neighbours in a row changed places. */
export const swapCost = (left, right) =>
  passingCost(left.ups, right.ups, null) + passingCost(left.downs, right.downs, null);

/** Crossings among one node's own edges, were it facing that way. */
export function ownCrossings(edges, facing) {
  let count = 0;
  for (let i = 1; i < edges.length; i++) {
    for (let j = 0; j < i; j++) {
      const apart = edges[i].near - edges[j].near;
      if (apart && facing * apart * (farPlace(edges[i]) - farPlace(edges[j])) < 0) count++;
    }
  }
  return count;
}

/** The crossings gained if a block were turned round. */
export function turnCost({ ups, downs, fans, facing }) {
  const above = ups.length > 1 ? ownCrossings(ups, -facing) - ownCrossings(ups, facing) : 0;
  return fans.length > 1 ? above + ownCrossings(downs, -facing) - ownCrossings(downs, facing) : above;
}

/** Moves a node along its row, shifting those in between. */
export function moveTo(row, node, place) {
  const step = place > node.place ? 1 : -1;
  for (let i = node.place; i !== place; i += step) {
    row[i] = row[i + step];
    row[i].place = i;
  }
  row[place] = node;
  node.place = place;
}

/** Counts with a Fenwick tree, for each edge, the edges from further left that end further right. */
export function countCrossings(rows) {
  const seen = new Int32Array(rows.reduce((most, row) => Math.max(most, row.length), 0) + 1);
  let count = 0;
  rows.forEach((row, r) => {
    const size = r + 1 < rows.length ? rows[r + 1].length : 0;
    seen.fill(0, 0, size + 1);
    for (let i = 0; i < row.length; i++) {
      const { ups, downs, fans, facing } = row[i];
      if (ups.length > 1) count += ownCrossings(ups, facing);
      if (fans.length > 1) count += ownCrossings(downs, facing);
      for (let j = 0; j < downs.length; j++) {
        for (let k = size - downs[j].node.place - 1; k > 0; k -= k & -k) count += seen[k];
      }
      for (let j = 0; j < downs.length; j++) {
        for (let k = size - downs[j].node.place; k <= size; k += k & -k) seen[k]++;
      }
    }
  });
  return count;
}
