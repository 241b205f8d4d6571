import { Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';

const VIBRATION_PATTERN_MS = [0, 800, 1600];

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
  InCallManager.startRingtone('_DEFAULT_');
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  return () => {
    InCallManager.stopRingtone();
    Vibration.cancel();
  };
}

/** Plays the tone that a caller hears while waiting. Returns a function that stops it. */
export function playRingback() {
  InCallManager.startRingback('_DTMF_');
  return () => InCallManager.stopRingback();
}
