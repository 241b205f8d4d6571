import { ZOOM_MAX } from './limits.js';

// A camera is `{x, y, zoom}`: the layout point at the centre of the canvas, and the scale.
// A viewport is `{anchorId, x, y, zoom}`: a camera relative to one person's card, so it survives a new layout.

const FIT_PADDING_PX = 16;
const FIT_ZOOM_MAX = 1.2;
const SMALL_TREE_ZOOM_MIN = 0.3;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

export const findCard = (layout, personId) => layout.cards.find(({ id }) => id === personId) ?? null;

/** Returns the bounding rectangle of `cards`, which must not be empty. */
export function getCardBounds(cards) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y, width, height } of cards) {
    bounds.left = Math.min(bounds.left, x - width / 2);
    bounds.top = Math.min(bounds.top, y - height / 2);
    bounds.right = Math.max(bounds.right, x + width / 2);
    bounds.bottom = Math.max(bounds.bottom, y + height / 2);
  }
  return bounds;
}

/** Returns the camera that shows the whole rectangle on a canvas of `size`. */
export function getFitCamera({ left, top, right, bottom }, size) {
  const getScale = (sizePx, length) => Math.max(1, sizePx - 2 * FIT_PADDING_PX) / length;
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    zoom: Math.min(getScale(size.width, right - left), getScale(size.height, bottom - top), FIT_ZOOM_MAX),
  };
}

export const getMinZoom = (bounds, size) => Math.min(getFitCamera(bounds, size).zoom, SMALL_TREE_ZOOM_MIN);

/** Limits the camera's centre to `bounds`, and its zoom to the allowed range. */
export const clampCamera = ({ x, y, zoom }, bounds, size) => ({
  x: clamp(x, bounds.left, bounds.right),
  y: clamp(y, bounds.top, bounds.bottom),
  zoom: clamp(zoom, getMinZoom(bounds, size), ZOOM_MAX),
});

/** Returns the layout rectangle that `camera` shows, extended by `marginPx` on every side. */
export function getVisibleRectangle({ x, y, zoom }, size, marginPx = 0) {
  const halfWidth = (size.width / 2 + marginPx) / zoom;
  const halfHeight = (size.height / 2 + marginPx) / zoom;
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

/** Returns the part of `rectangle` that is within `padding` of `bounds`. */
export const clipRectangle = (rectangle, bounds, padding) => ({
  left: Math.max(rectangle.left, bounds.left - padding),
  top: Math.max(rectangle.top, bounds.top - padding),
  right: clamp(bounds.right + padding, rectangle.left, rectangle.right),
  bottom: clamp(bounds.bottom + padding, rectangle.top, rectangle.bottom),
});

/** Converts a camera to a viewport anchored at the nearest of `cards`, which must not be empty. */
export function toViewport(cards, camera) {
  const getDistance = ({ x, y }) => (x - camera.x) ** 2 + (y - camera.y) ** 2;
  const anchor = cards.reduce((nearest, card) => (getDistance(card) < getDistance(nearest) ? card : nearest));
  return { anchorId: anchor.id, x: camera.x - anchor.x, y: camera.y - anchor.y, zoom: camera.zoom };
}

/** Converts a viewport to a camera. Returns null if its anchor is not in `layout`. */
export function toCamera(layout, { anchorId, x, y, zoom }) {
  const anchor = findCard(layout, anchorId);
  return anchor && { x: anchor.x + x, y: anchor.y + y, zoom };
}

/**
 * `toCamera` with a fallback for a deleted anchor: the nearest person of `previousLayout` who is still in `layout`
 * keeps their screen position. Returns null if there is none.
 */
export function resolveCamera({ layout, previousLayout, viewport }) {
  const camera = toCamera(layout, viewport);
  if (camera) return camera;
  const previousCamera = toCamera(previousLayout, viewport);
  const currentIds = new Set(layout.cards.map(({ id }) => id));
  const sharedCards = previousLayout.cards.filter(({ id }) => currentIds.has(id));
  return previousCamera && sharedCards.length > 0
    ? toCamera(layout, toViewport(sharedCards, previousCamera))
    : null;
}

/** Returns true if the cameras differ by less than half a pixel and 0.1% of zoom. */
export const isSameCamera = (first, second) =>
  Math.hypot(first.x - second.x, first.y - second.y) * first.zoom < 0.5 &&
  Math.abs(first.zoom / second.zoom - 1) < 0.001;
