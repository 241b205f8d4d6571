import { useLayoutEffect, useRef } from 'react';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** Fills its parent with the video of `stream`. Audio is played separately; see device/calls/webrtc.web.js. */
export default function StreamView({ stream, isMirrored = false }) {
  const videoRef = useRef(null);
  useLayoutEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);

  const style = { ...VIDEO_STYLE, transform: isMirrored ? 'scaleX(-1)' : undefined };
  return <video ref={videoRef} autoPlay muted playsInline aria-hidden style={style} />;
}
