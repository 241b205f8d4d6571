import { lazy } from 'react';

const YandexMap = lazy(() => import('./YandexMap'));

/**
 * Returns the `MapView` service, or null if `apiKey` or `pageUrl` (where mobile/map-page is hosted) is not set.
 * A MapView fills its parent and takes these props:
 * - `pins`: `[{id, kind: 'member' | 'place', lat, lng, radiusM, label, caption, photoUri}]`.
 * - `camera`: `{lat, lng, zoom}`. The map follows it until the user pans or zooms, and again when `cameraKey` changes.
 * - `onPress({lat, lng})` and `onPinPress(id)`, both optional, and `onError(error)`.
 */
export default function createMapView({ apiKey, pageUrl }) {
  if (!apiKey || !pageUrl) return null;
  const url = `${pageUrl}?apikey=${encodeURIComponent(apiKey)}`;
  return function MapView(props) {
    return <YandexMap url={url} {...props} />;
  };
}
