import { useEffect, useEffectEvent, useRef, useState } from 'react';
import * as z from 'zod';
import { SECOND } from '@porchlight/core/time';
import { t } from '../../i18n';
import { useColors } from '../../theme';
import { logFailure } from '../../utils/log';
import MapFrame from './MapFrame';

const LOAD_TIMEOUT_MS = 30 * SECOND;

// The page runs third-party code, so its messages are untrusted input.
const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('error'), message: z.string() }),
  z.object({ type: z.literal('press'), lat: z.number().min(-90).max(90), lng: z.number() }),
  z.object({ type: z.literal('pinPress'), id: z.string() }),
]);

function parsePageMessage(serializedMessage) {
  try {
    return pageMessageSchema.parse(JSON.parse(serializedMessage));
  } catch (error) {
    logFailure('Parsing a map page message')(error);
    return null;
  }
}

/** Hosts mobile/map-page at `url`. See ./index.js for the other props. */
export default function YandexMap({ url, pins, camera, cameraKey, onPress, onPinPress, onError }) {
  const frameRef = useRef(null);
  // A count, because a page that reloads needs the scene again.
  const [loadCount, setLoadCount] = useState(0);
  const { scheme, fill, onFill, panel, heading, supporting } = useColors();
  const serializedScene = JSON.stringify({
    pins,
    camera,
    cameraKey,
    scheme,
    colors: { fill, onFill, panel, heading, supporting },
    labels: { zoomIn: t('map.zoomIn'), zoomOut: t('map.zoomOut') },
  });

  useEffect(() => {
    if (loadCount > 0) frameRef.current.postMessage(serializedScene);
  }, [loadCount, serializedScene]);

  const handleTimeout = useEffectEvent(() =>
    onError(new Error(`The map page did not load in ${LOAD_TIMEOUT_MS} ms.`)),
  );
  useEffect(() => {
    if (loadCount > 0) return undefined;
    const timer = setTimeout(() => handleTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loadCount]);

  function handleMessage(serializedMessage) {
    const message = parsePageMessage(serializedMessage);
    if (message?.type === 'ready') setLoadCount((count) => count + 1);
    if (message?.type === 'error') onError(new Error(message.message));
    if (message?.type === 'press') onPress?.({ lat: message.lat, lng: message.lng });
    if (message?.type === 'pinPress') onPinPress?.(message.id);
  }

  return (
    <MapFrame ref={frameRef} url={url} title={t('map.title')} onMessage={handleMessage} onError={onError} />
  );
}
