import { getVideoEncoding } from '@porchlight/core/callQuality';

const getCameraTrack = ({ cameraStream }) => cameraStream?.getVideoTracks()[0] ?? null;

/**
 * Adds an audio and a video sender to `connection`, and returns the video sender. Video is negotiated even without
 * a camera, so that turning it on needs no renegotiation. The answerer must have applied the offer first.
 */
export function addSenders(connection, media, isOfferer) {
  // Both senders use one stream id, which makes the receiver synchronise audio with video.
  const stream = media.microphoneStream;
  connection.addTrack(stream.getAudioTracks()[0], stream);

  const cameraTrack = getCameraTrack(media);
  if (cameraTrack) return connection.addTrack(cameraTrack, stream);
  if (isOfferer)
    return connection.addTransceiver('video', { direction: 'sendrecv', streams: [stream] }).sender;

  const transceiver = connection.getTransceivers().find(({ receiver }) => receiver.track.kind === 'video');
  transceiver.direction = 'sendrecv';
  return transceiver.sender;
}

/** Makes `sender` send the current camera track, if any, at the quality for `participantCount`. */
export async function updateVideoSender(sender, media, participantCount) {
  const cameraTrack = getCameraTrack(media);
  if (sender.track !== cameraTrack) await sender.replaceTrack(cameraTrack);
  if (!cameraTrack) return;

  const parameters = sender.getParameters();
  for (const encoding of parameters.encodings) {
    Object.assign(encoding, getVideoEncoding(participantCount, cameraTrack.getSettings()));
  }
  await sender.setParameters(parameters);
}
