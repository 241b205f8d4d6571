import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { convertDecibelsToLevel } from '@porchlight/core/waveform';
import { getRecordingMimeType } from '../device/recordingFormat';
import { logFailure } from '../utils/log';
import { selectIsInCall } from './useCalls';
import useRuntime from './useRuntime';

const METERING_INTERVAL_MS = 100;
const DURATION_MIN_MS = 500;
const MIME_TYPE = getRecordingMimeType();
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  web: { mimeType: MIME_TYPE },
};
const IDLE_STATE = { isRecording: false, durationMs: 0, levels: [] };

/**
 * Records speech. Returns `isRecording`, `durationMs` and `levels` (0 to 1, one per METERING_INTERVAL_MS), with:
 * - `start()`, which asks for the microphone permission;
 * - `stop()`, which resolves to `{uri, contentType, durationMs, levels}`;
 * - `cancel()`, which discards the recording. Unmounting does the same.
 * Each rejects with a Refusal.
 */
export default function useVoiceRecorder() {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [state, setState] = useState(IDLE_STATE);
  const isActiveRef = useRef(false);
  const { calls } = useRuntime();
  const isInCall = () => selectIsInCall(calls.getSnapshot());

  // While `allowsRecording` is set, iOS routes playback to the earpiece. A call owns the audio session until it ends.
  async function setRecordingMode(allowsRecording) {
    if (!isInCall()) await setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
  }

  async function start() {
    if (isActiveRef.current) return;
    refuseUnless(!isInCall(), 'audioInUseByCall');
    isActiveRef.current = true;
    try {
      refuseUnless((await requestRecordingPermissionsAsync()).granted, 'recordingDenied');
      // The component can unmount while the permission prompt is open.
      if (!isActiveRef.current) return;
      await setRecordingMode(true);
      await recorder.prepareToRecordAsync();
      recorder.record();
      setState({ ...IDLE_STATE, isRecording: true });
    } catch (error) {
      isActiveRef.current = false;
      await setRecordingMode(false);
      throw error instanceof Refusal ? error : new Refusal('recordingFailed', { cause: error.message });
    }
  }

  async function cancel() {
    if (!isActiveRef.current) return;
    isActiveRef.current = false;
    setState(IDLE_STATE);
    try {
      await recorder.stop();
    } catch (error) {
      throw new Refusal('recordingFailed', { cause: error.message });
    } finally {
      await setRecordingMode(false);
    }
  }

  async function stop() {
    const durationMs = Math.round(Math.max(state.durationMs, recorder.getStatus().durationMillis));
    await cancel();
    refuseUnless(durationMs >= DURATION_MIN_MS, 'recordingTooShort');
    return { uri: recorder.uri, contentType: MIME_TYPE.split(';')[0], durationMs, levels: state.levels };
  }

  const sampleLevel = useEffectEvent(() => {
    if (!isActiveRef.current) return;
    const { durationMillis, metering } = recorder.getStatus();
    setState((previous) => ({
      ...previous,
      durationMs: Math.max(previous.durationMs, durationMillis),
      levels: [...previous.levels, convertDecibelsToLevel(metering)],
    }));
  });

  useEffect(() => {
    if (!state.isRecording) return undefined;
    const timer = setInterval(() => sampleLevel(), METERING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [state.isRecording]);

  // A layout effect is cleaned up before expo-audio releases the native recorder.
  const releaseMicrophone = useEffectEvent(() => cancel().catch(logFailure('Releasing the microphone')));
  useLayoutEffect(() => () => releaseMicrophone(), []);

  return { ...state, start, stop, cancel };
}
