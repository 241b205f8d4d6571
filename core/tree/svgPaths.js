// Builds SVG path data for part of a layout, in pixels from the top left corner of `rectangle` at `zoom`.

const CORNER_RADIUS = 7;
const CARD_RADIUS = 18;
// Smaller details are not visible, and are omitted.
const DETAIL_MIN_PX = 1;
const MARKER_MIN_PX = 1.6;
// Lines are clipped this far outside the rectangle, so that the clipped parts are not drawn.
const CLIP_MARGIN_PX = 40;

const roundPixel = (value) => Math.round(value * 10) / 10;
const formatPoint = ({ x, y }) => `${roundPixel(x)} ${roundPixel(y)}`;
const getDistance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

// Every segment is horizontal or vertical, so clamping its ends clips it.
function createProjection({ left, top, right, bottom }, zoom) {
  const projectAxis = (value, start, end) =>
    Math.min(Math.max((value - start) * zoom, -CLIP_MARGIN_PX), (end - start) * zoom + CLIP_MARGIN_PX);
  return ({ x, y }) => ({ x: projectAxis(x, left, right), y: projectAxis(y, top, bottom) });
}

function formatCorner(previous, corner, next, maxRadius) {
  const radius = Math.min(maxRadius, getDistance(previous, corner) / 2, getDistance(corner, next) / 2);
  if (radius < DETAIL_MIN_PX) return `L${formatPoint(corner)}`;
  const moveTowards = ({ x, y }) => ({
    x: corner.x + Math.sign(x - corner.x) * radius,
    y: corner.y + Math.sign(y - corner.y) * radius,
  });
  return `L${formatPoint(moveTowards(previous))}Q${formatPoint(corner)} ${formatPoint(moveTowards(next))}`;
}

/** Returns one path for all `lines`, with rounded corners. */
export function buildLinesPath(lines, rectangle, zoom) {
  const projectPoint = createProjection(rectangle, zoom);
  const commands = [];
  for (const { points: layoutPoints } of lines) {
    const points = layoutPoints.map(projectPoint);
    commands.push(`M${formatPoint(points[0])}`);
    for (let index = 1; index < points.length - 1; index += 1) {
      commands.push(formatCorner(points[index - 1], points[index], points[index + 1], CORNER_RADIUS * zoom));
    }
    commands.push(`L${formatPoint(points.at(-1))}`);
  }
  return commands.join('');
}

/** Returns relative commands for a rounded rectangle that is centred on the current point. */
function formatMarker(card, zoom) {
  const width = roundPixel(Math.max(card.width * zoom, MARKER_MIN_PX));
  const height = roundPixel(Math.max(card.height * zoom, MARKER_MIN_PX));
  const radius = roundPixel(CARD_RADIUS * zoom);
  if (radius < DETAIL_MIN_PX) return `m${-width / 2} ${-height / 2}h${width}v${height}h${-width}z`;
  const innerWidth = roundPixel(width - 2 * radius);
  const innerHeight = roundPixel(height - 2 * radius);
  return [
    `m${-innerWidth / 2} ${-height / 2}`,
    `h${innerWidth}q${radius} 0 ${radius} ${radius}`,
    `v${innerHeight}q0 ${radius} ${-radius} ${radius}`,
    `h${-innerWidth}q${-radius} 0 ${-radius} ${-radius}`,
    `v${-innerHeight}q0 ${-radius} ${radius} ${-radius}z`,
  ].join('');
}

/** Returns one path with a marker per card. */
export function buildMarkersPath(cards, rectangle, zoom) {
  if (cards.length === 0) return '';
  const projectPoint = createProjection(rectangle, zoom);
  const marker = formatMarker(cards[0], zoom);
  return cards.map((card) => `M${formatPoint(projectPoint(card))}${marker}`).join('');
}
