/* global ymaps3 */
// Runs in a WebView on phones and in a cross-origin frame on the web; the host is src/services/map/YandexMap.js.
// Receives a JSON scene per message, and posts 'ready', 'error', 'press' and 'pinPress' messages.

const API_URL = 'https://api-maps.yandex.ru/v3/';
const CIRCLE_VERTEX_COUNT = 64;
const METRES_PER_DEGREE = 111_195;
const ANIMATION_MS = 300;

const entitiesByPinId = new Map();
let map = null;
let cameraKey = null;
let isFollowingCamera = true;

function postToHost(message) {
  const serializedMessage = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(serializedMessage);
  else window.parent.postMessage(serializedMessage, '*');
}

function loadApi() {
  const apikey = new URLSearchParams(window.location.search).get('apikey');
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = `${API_URL}?${new URLSearchParams({ apikey, lang: 'en_US' })}`;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Failed to load ${API_URL}.`));
    document.head.append(script);
  });
}

// The API has no circle geometry, and its coordinate order is [longitude, latitude].
function buildCircleGeometry({ lat, lng, radiusM }) {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  const vertices = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return [lng + lngRadius * Math.cos(angle), lat + latRadius * Math.sin(angle)];
  });
  return { type: 'Polygon', coordinates: [[...vertices, vertices[0]]] };
}

const buildLocation = ({ lat, lng, zoom }) => ({ center: [lng, lat], zoom });

function changeZoom(delta) {
  isFollowingCamera = false;
  map.setLocation({ zoom: map.zoom + delta, duration: ANIMATION_MS });
}

function createMap({ camera, scheme }) {
  map = new ymaps3.YMap(document.getElementById('map'), { location: buildLocation(camera), theme: scheme });
  map.addChild(new ymaps3.YMapDefaultSchemeLayer({}));
  map.addChild(new ymaps3.YMapDefaultFeaturesLayer({}));
  map.addChild(
    new ymaps3.YMapListener({
      layer: 'any',
      onClick: (_, { coordinates: [lng, lat] }) => postToHost({ type: 'press', lat, lng }),
      onActionStart: () => {
        isFollowingCamera = false;
      },
    }),
  );
  document.getElementById('zoom').hidden = false;
  document.getElementById('zoom-in').onclick = () => changeZoom(1);
  document.getElementById('zoom-out').onclick = () => changeZoom(-1);
}

function addPin(pin, color) {
  const element = document.getElementById('pin-template').content.firstElementChild.cloneNode(true);
  element.dataset.kind = pin.kind;
  element.disabled = pin.kind === 'place';
  element.onclick = () => postToHost({ type: 'pinPress', id: pin.id });
  const marker = new ymaps3.YMapMarker(
    { coordinates: [pin.lng, pin.lat], zIndex: pin.kind === 'place' ? 0 : 1 },
    element,
  );
  const circle = new ymaps3.YMapFeature({
    geometry: buildCircleGeometry(pin),
    style: { fill: color, fillOpacity: 0.18, stroke: [{ color, width: 2 }], simplificationRate: 0 },
  });
  map.addChild(circle).addChild(marker);
  entitiesByPinId.set(pin.id, { element, marker, circle });
}

// Names are user input, so they are assigned only through `textContent`.
function updatePin(pin) {
  const { element, marker, circle } = entitiesByPinId.get(pin.id);
  element.querySelector('.initial').textContent = [...pin.label][0]?.toUpperCase() ?? '';
  element.querySelector('.label').textContent = pin.label;
  element.querySelector('.caption').textContent = pin.caption ?? '';
  const image = element.querySelector('img');
  image.hidden = !pin.photoUri;
  if (pin.photoUri && image.src !== pin.photoUri) image.src = pin.photoUri;
  marker.update({ coordinates: [pin.lng, pin.lat] });
  circle.update({ geometry: buildCircleGeometry(pin) });
}

function renderPins({ pins, colors }) {
  for (const [id, { marker, circle }] of entitiesByPinId) {
    if (pins.some((pin) => pin.id === id)) continue;
    map.removeChild(marker).removeChild(circle);
    entitiesByPinId.delete(id);
  }
  for (const pin of pins) {
    if (!entitiesByPinId.has(pin.id)) addPin(pin, colors.fill);
    updatePin(pin);
  }
}

function renderScene(scene) {
  if (!map) createMap(scene);
  map.update({ theme: scene.scheme });
  for (const [name, color] of Object.entries(scene.colors))
    document.body.style.setProperty(`--${name}`, color);
  document.getElementById('zoom-in').ariaLabel = scene.labels.zoomIn;
  document.getElementById('zoom-out').ariaLabel = scene.labels.zoomOut;

  if (scene.cameraKey !== cameraKey) isFollowingCamera = true;
  cameraKey = scene.cameraKey;
  if (isFollowingCamera) map.setLocation({ ...buildLocation(scene.camera), duration: ANIMATION_MS });
  renderPins(scene);
}

const postError = (error) => postToHost({ type: 'error', message: String(error) });

function handleMessage(event) {
  // The WebView dispatches a synthetic event, which has no source.
  const expectedSource = window.ReactNativeWebView ? null : window.parent;
  if (event.source !== expectedSource) return;
  try {
    renderScene(JSON.parse(event.data));
  } catch (error) {
    postError(error);
  }
}

// The Android WebView dispatches on `document` and the others on `window`. The capture phase receives both.
window.addEventListener('message', handleMessage, { capture: true });

loadApi()
  .then(() => ymaps3.ready)
  .then(() => postToHost({ type: 'ready' }), postError);
