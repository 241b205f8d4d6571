const VIDEO_PROFILES = [
  { participantLimit: 2, maxBitrate: 1_200_000, maxFramerate: 30, shortSidePixels: 720 },
  { participantLimit: 4, maxBitrate: 400_000, maxFramerate: 24, shortSidePixels: 360 },
  { participantLimit: Infinity, maxBitrate: 200_000, maxFramerate: 15, shortSidePixels: 240 },
];

/**
 * Returns the RTP encoding parameters for one outgoing video stream, given the camera's frame size. A mesh sends a
 * stream per peer, so quality falls with `participantCount` to keep the total upload within 1.2 Mbit/s.
 */
export function getVideoEncoding(participantCount, { width = 0, height = 0 }) {
  const { maxBitrate, maxFramerate, shortSidePixels } = VIDEO_PROFILES.find(
    ({ participantLimit }) => participantCount <= participantLimit,
  );
  const scaleResolutionDownBy = Math.max(1, Math.min(width, height) / shortSidePixels);
  return { maxBitrate, maxFramerate, scaleResolutionDownBy };
}
