import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Refusal } from '@porchlight/core/refusal';
import { showError } from '../store/slices/toasts';
import { logFailure } from '../utils/log';
import { selectIsInCall } from './useCalls';
import useIsScreenVisible from './useIsScreenVisible';
import useRuntime from './useRuntime';

/** Reads one `{id, text}` aloud at a time, and only while the screen is visible. `speakingId` is its id, or null. */
export default function useSpeech() {
  const dispatch = useDispatch();
  const { calls } = useRuntime();
  const isScreenVisible = useIsScreenVisible();
  const [speakingId, setSpeakingId] = useState(null);
  const utteranceRef = useRef(null);
  const canSpeakRef = useRef(false);

  const stopSpeaking = useCallback(async () => {
    if (!utteranceRef.current) return;
    utteranceRef.current = null;
    setSpeakingId(null);
    await Speech.stop().catch(logFailure('Stopping speech'));
  }, []);

  useEffect(() => {
    canSpeakRef.current = isScreenVisible;
    return () => {
      canSpeakRef.current = false;
      stopSpeaking();
    };
  }, [isScreenVisible, stopSpeaking]);

  async function startSpeaking({ id, text }) {
    await stopSpeaking();
    // Otherwise the iOS silent switch mutes the speech. A call owns the audio session until it ends.
    if (!selectIsInCall(calls.getSnapshot()))
      await setAudioModeAsync({ playsInSilentMode: true }).catch(logFailure('Setting the audio mode'));
    if (!canSpeakRef.current) return;
    const utterance = { id };
    utteranceRef.current = utterance;
    setSpeakingId(id);

    function handleEnd(error) {
      // Browsers report a stopped utterance as an error, after the next one may have started.
      if (utteranceRef.current !== utterance) return;
      utteranceRef.current = null;
      setSpeakingId(null);
      if (error) dispatch(showError(error));
    }
    Speech.speak(text, {
      onDone: () => handleEnd(),
      onStopped: () => handleEnd(),
      onError: () => handleEnd(new Refusal('speechFailed')),
    });
  }

  return { speakingId, startSpeaking, stopSpeaking };
}
