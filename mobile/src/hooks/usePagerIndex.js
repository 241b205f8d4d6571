import { useState } from 'react';

/**
 * Returns `[index, setIndex]` for a pager over live `items`. The index follows the selected item's id when items are
 * inserted or reordered, and stays in range when that item is removed.
 */
export default function usePagerIndex(items, initialIndex) {
  const [selection, setSelection] = useState({ id: items[initialIndex]?.id, index: initialIndex });
  const indexById = items.findIndex((item) => item.id === selection.id);
  const index = indexById >= 0 ? indexById : Math.max(0, Math.min(selection.index, items.length - 1));
  return [index, (nextIndex) => setSelection({ id: items[nextIndex].id, index: nextIndex })];
}
