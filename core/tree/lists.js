// A tree is made of many thousands of very short lists. Engines set aside room for many items at the
// first `push` and at every `sort`, which on such lists costs more than the work itself.

/** The empty list that `append` starts from. It is shared, so nothing may push to it. */
export const NONE = [];

/** Gives the list with one more item. Keep the result, since it may or may not be the same list. */
export function append(list, item) {
  if (list.length === 0) return [item];
  if (list.length === 1) return [list[0], item];
  list.push(item);
  return list;
}

/** A stable sort in place, for lists that are mostly short or nearly in order. */
export function sortShort(list, compare) {
  let movesLeft = 8 * list.length;
  for (let i = 1; i < list.length; i++) {
    const item = list[i];
    let j = i;
    for (; j > 0 && compare(list[j - 1], item) > 0; j--) list[j] = list[j - 1];
    list[j] = item;
    movesLeft -= i - j;
    if (movesLeft < 0) return list.sort(compare);
  }
  return list;
}

/** Binary search in a list that rises by `key`: the first index at or past `value`, or the length. */
export function firstAtLeast(list, value) {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (list[middle].key >= value) high = middle;
    else low = middle + 1;
  }
  return low;
}
