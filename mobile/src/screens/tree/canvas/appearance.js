// The theme's text colours that correspond to `colors.generations`, by index.
const GENERATION_TEXT_COLORS = ['amber', 'link', 'violet', 'positive', 'pink'];

/** Returns `{fill, text}` for the cards of row `generation`. */
export function getGenerationColors(colors, generation) {
  const index = generation % colors.generations.length;
  return { fill: colors.generations[index], text: colors[GENERATION_TEXT_COLORS[index]] };
}

/** `color` names a theme colour. `width` and `dashes` are in layout units. */
export const LINE_STYLES = {
  birth: { color: 'faint', width: 1.75 },
  adoptive: { color: 'positive', width: 2, dashes: [8, 6] },
  stepOrFoster: { color: 'amber', width: 2.25, dashes: [0.5, 6] },
  union: { color: 'pink', width: 3 },
  former: { color: 'faint', width: 2, dashes: [3, 5] },
  coparent: { color: 'violet', width: 1.25 },
  path: { color: 'aqua', width: 4.5 },
};

/** Returns the key of `LINE_STYLES` for a layout line. */
export function getLineStyleName({ type, kind }) {
  if (type === 'coparent') return 'coparent';
  if (type === 'spouse') return kind === 'former' ? 'former' : 'union';
  return kind === 'step' || kind === 'foster' ? 'stepOrFoster' : kind;
}

// Below this zoom, strokes stop shrinking so that they stay visible.
const STROKE_SCALE_MIN = 0.35;

/** Returns the SVG stroke props of `LINE_STYLES[styleName]` at `zoom`. */
export function getStrokeProps(colors, styleName, zoom) {
  const { color, width, dashes } = LINE_STYLES[styleName];
  const scale = Math.max(zoom, STROKE_SCALE_MIN);
  return {
    fill: 'none',
    stroke: colors[color],
    strokeWidth: width * scale,
    strokeLinecap: 'round',
    strokeDasharray: dashes?.map((length) => length * scale),
  };
}
