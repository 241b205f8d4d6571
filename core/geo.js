const EARTH_RADIUS_M = 6_371_000;
const TILE_SIZE_PX = 256;
const MERCATOR_LATITUDE_MAX = 85;
const STREET_ZOOM = 16;
const WORLD_CAMERA = { lat: 30, lng: 0, zoom: 1 };

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Returns the equivalent of `lng` in the range [-180, 180). */
export const wrapLongitude = (lng) => lng - 360 * Math.floor((lng + 180) / 360);

/** Returns the great-circle distance in metres between two `{lat, lng}` points (haversine formula). */
export function getDistanceM(from, to) {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the Web Mercator pixel coordinates of a point at `zoom`. */
export function projectPoint({ lat, lng }, zoom) {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const clampedLat = Math.max(-MERCATOR_LATITUDE_MAX, Math.min(MERCATOR_LATITUDE_MAX, lat));
  return {
    x: (lng / 360 + 0.5) * worldSizePx,
    y: (0.5 - Math.asinh(Math.tan(toRadians(clampedLat))) / (2 * Math.PI)) * worldSizePx,
  };
}

/** The inverse of `projectPoint`. */
export function unprojectPoint({ x, y }, zoom) {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - y / worldSizePx) * 2 * Math.PI))),
    lng: wrapLongitude((x / worldSizePx - 0.5) * 360),
  };
}

export const getMetresPerPixel = (lat, zoom) =>
  (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(lat))) / (TILE_SIZE_PX * 2 ** zoom);

/** Returns the camera `{lat, lng, zoom}` that fits every `{lat, lng, radiusM}` in a square of `sizePx`. */
export function fitCamera(circles, sizePx) {
  if (circles.length === 0) return WORLD_CAMERA;
  const projected = circles.map((circle) => ({
    ...projectPoint(circle, 0),
    radius: circle.radiusM / getMetresPerPixel(circle.lat, 0),
  }));
  const left = Math.min(...projected.map(({ x, radius }) => x - radius));
  const right = Math.max(...projected.map(({ x, radius }) => x + radius));
  const top = Math.min(...projected.map(({ y, radius }) => y - radius));
  const bottom = Math.max(...projected.map(({ y, radius }) => y + radius));
  const zoom = Math.log2(sizePx / Math.max(right - left, bottom - top));
  return {
    ...unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0),
    zoom: Math.max(0, Math.min(STREET_ZOOM, zoom)),
  };
}

export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${wrapLongitude(lng).toFixed(5)}`;

/** Parses "latitude, longitude" in decimal degrees. Returns null if `text` is malformed or out of range. */
export function parseCoordinates(text) {
  const match = text.trim().match(/^\(?(-?\d+(?:\.\d+)?)[,;\s]+(-?\d+(?:\.\d+)?)\)?$/);
  if (!match) return null;
  const point = { lat: Number(match[1]), lng: Number(match[2]) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
}
