import InCallManager from 'react-native-incall-manager';
import { RING_TIMEOUT_MS } from '@porchlight/core/calls';
import { SECOND } from '@porchlight/core/time';

// The tone and the vibration are bounded natively, because Android suspends JavaScript timers in the background.
const RING_TIMEOUT_SECONDS = RING_TIMEOUT_MS / SECOND;
const VIBRATION_PATTERN_MS = [0, ...Array(RING_TIMEOUT_SECONDS).fill(SECOND)];

export const CAN_SELECT_SPEAKER = true;

/** Takes audio focus for a call. A `kind` of video defaults to the speaker, and voice to the earpiece. */
export function startAudioSession(kind) {
  const isSpeakerDefault = kind === 'video';
  InCallManager.start({ media: isSpeakerDefault ? 'video' : 'audio' });
  return {
    // null restores the default route, under which a connected headset takes priority.
    setSpeakerOn: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn === isSpeakerDefault ? null : isOn),
    stop: () => InCallManager.stop(),
  };
}

/** Plays the incoming-call tone. Returns a function that stops it. */
export function playRingtone() {
  InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_TIMEOUT_SECONDS);
  return () => InCallManager.stopRingtone();
}

/** Plays the tone that a caller hears while waiting. Returns a function that stops it. */
export function playRingback() {
  InCallManager.startRingback('_DTMF_');
  return () => InCallManager.stopRingback();
}
