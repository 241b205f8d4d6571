// Above this zoom every line and card gap is at least a pixel long, so nothing can be omitted.
const SIMPLIFIED_ZOOM_MAX = 1 / 32;

/** Returns a length of one to two pixels in layout units, or 0. It is a power of two, so it rarely changes. */
export const getResolution = (zoom) => (zoom > SIMPLIFIED_ZOOM_MAX ? 0 : 2 ** Math.ceil(-Math.log2(zoom)));

/** Omits the lines shorter than `resolution`, and the cards nearer than that to the previous card of their row. */
export function simplifyLayout(layout, resolution) {
  if (resolution === 0) return layout;
  const cards = [];
  for (const card of layout.cards) {
    const previousCard = cards.at(-1);
    if (previousCard?.y !== card.y || Math.abs(card.x - previousCard.x) >= resolution) cards.push(card);
  }
  const lines = layout.lines.filter(
    ({ box }) => Math.max(box.right - box.left, box.bottom - box.top) >= resolution,
  );
  return { ...layout, cards, lines };
}
