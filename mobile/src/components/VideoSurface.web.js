import { useEffect, useEffectEvent, useRef } from 'react';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' };

// expo-video's web player discards the promise from `play()`, so it cannot report that autoplay was blocked.
export default function VideoSurface({
  uri,
  startSeconds,
  isPlaying,
  isMuted = false,
  isLooping = false,
  hasControls = false,
  fit,
  label,
  onError,
  onAutoplayBlocked,
}) {
  const videoRef = useRef(null);

  // Other rejections need no handling: `pause()` causes an AbortError, and a load failure also fires `error`.
  const handlePlayRejection = useEffectEvent((error) => {
    if (error.name === 'NotAllowedError') onAutoplayBlocked?.();
  });

  useEffect(() => {
    if (isPlaying) videoRef.current.play().catch((error) => handlePlayRejection(error));
    else videoRef.current.pause();
  }, [isPlaying]);

  return (
    <video
      ref={videoRef}
      src={startSeconds > 0 ? `${uri}#t=${startSeconds}` : uri}
      aria-label={label}
      preload="auto"
      playsInline
      muted={isMuted}
      loop={isLooping}
      controls={hasControls}
      onError={(event) => onError(event.currentTarget.currentTime)}
      style={{ ...FILL_STYLE, objectFit: fit }}
    />
  );
}
