import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

// `allow-same-origin` keeps the page's own origin, which the provider checks against the key's Referer restriction.
const SANDBOX = 'allow-scripts allow-same-origin allow-popups allow-popups-to-escape-sandbox';
const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 };

/** Loads the map page at `url`, unless that shares the app's origin. `ref` exposes `postMessage(text)`. */
export default function MapFrame({ ref, url, title, onMessage, onError }) {
  const iframeRef = useRef(null);
  const pageOrigin = new URL(url, window.location.href).origin;
  const isCrossOrigin = pageOrigin !== window.location.origin;

  useImperativeHandle(
    ref,
    () => ({ postMessage: (text) => iframeRef.current.contentWindow.postMessage(text, pageOrigin) }),
    [pageOrigin],
  );

  const handleMessage = useEffectEvent((event) => {
    if (event.source === iframeRef.current?.contentWindow && event.origin === pageOrigin)
      onMessage(event.data);
  });
  useEffect(() => {
    const listener = (event) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  const reportSameOrigin = useEffectEvent(() =>
    onError(new Error(`The map page must not be hosted on the app's origin (${pageOrigin}).`)),
  );
  useEffect(() => {
    if (!isCrossOrigin) reportSameOrigin();
  }, [isCrossOrigin]);

  if (!isCrossOrigin) return null;
  return (
    <iframe
      ref={iframeRef}
      src={url}
      title={title}
      sandbox={SANDBOX}
      referrerPolicy="no-referrer"
      style={FRAME_STYLE}
    />
  );
}
