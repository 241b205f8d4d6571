import { useEventListener } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

function setPlayerMuted(player, isMuted) {
  player.muted = isMuted;
}

/** Plays `uri`, filling its parent. Remount it to change `uri`. `onError` receives the position in seconds. */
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
}) {
  const player = useVideoPlayer(uri, (created) => {
    created.loop = isLooping;
    created.muted = isMuted;
    if (startSeconds > 0) created.currentTime = startSeconds;
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError(player.currentTime);
  });

  useEffect(() => setPlayerMuted(player, isMuted), [isMuted, player]);

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [isPlaying, player]);

  return (
    <VideoView
      player={player}
      aria-label={label}
      contentFit={fit}
      nativeControls={hasControls}
      // Android's default SurfaceView ignores clipping and lags behind a scrolling pager.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
