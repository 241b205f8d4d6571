import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import { RECORDING_MAX_MS, RECORDING_SECONDS_MAX } from '@porchlight/core/ask/limits';
import { refuseUnless } from '@porchlight/core/refusal';
import { deleteRecording, readRecordingBase64 } from '../device/recordingFile';
import { explain } from '../i18n';
import { transcribeRecording } from '../store/ask';
import useIsScreenVisible from './useIsScreenVisible';
import { useOnline } from './useSession';
import useVoiceRecorder from './useVoiceRecorder';

// About -50 dBFS.
const SPEECH_LEVEL_MIN = 0.1;

// A browser's meter also reads 0 while its AudioContext is suspended, so there only the server detects silence.
const hasSound = (levels) => Platform.OS === 'web' || levels.some((level) => level >= SPEECH_LEVEL_MIN);

/** Validates `recording` and returns the input of `ask.transcribe`. The file is deleted in every case. */
async function consumeRecording({ uri, contentType, durationMs, levels }) {
  try {
    refuseUnless(durationMs < RECORDING_MAX_MS, 'voiceTooLong', { limit: RECORDING_SECONDS_MAX });
    refuseUnless(hasSound(levels), 'voiceSilent');
    return { contentType, audioBase64: await readRecordingBase64(uri) };
  } finally {
    await deleteRecording(uri);
  }
}

/** Records a question and passes its transcript to `onTranscript`. `failure` is `{reason, text}` or null. */
export default function useVoiceQuestion(onTranscript) {
  const dispatch = useDispatch();
  const isOnline = useOnline();
  const isScreenVisible = useIsScreenVisible();
  const recorder = useVoiceRecorder();
  const [isTranscribing, setIsTranscribing] = useState(false);
  const [failure, setFailure] = useState(null);
  const { isRecording, durationMs, levels } = recorder;

  const showFailure = (error) => setFailure({ reason: error.reason, text: explain(error) });
  const clearFailure = () => setFailure(null);
  const discardRecording = () => recorder.cancel().catch(showFailure);

  async function startRecording() {
    clearFailure();
    refuseUnless(isOnline, 'offline');
    await recorder.start();
  }

  async function sendRecording() {
    const recording = await recorder.stop();
    setIsTranscribing(true);
    try {
      const { text } = await dispatch(transcribeRecording(await consumeRecording(recording)));
      onTranscript(text);
    } finally {
      setIsTranscribing(false);
    }
  }

  const hasReachedLimit = durationMs >= RECORDING_MAX_MS;
  const handleLimitReached = useEffectEvent(() => recorder.stop().then(consumeRecording).catch(showFailure));
  useEffect(() => {
    if (hasReachedLimit) handleLimitReached();
  }, [hasReachedLimit]);

  const isRecordingHidden = isRecording && !isScreenVisible;
  const handleHidden = useEffectEvent(discardRecording);
  useEffect(() => {
    if (isRecordingHidden) handleHidden();
  }, [isRecordingHidden]);

  return {
    isRecording,
    isTranscribing,
    durationMs,
    levels,
    failure,
    clearFailure,
    discardRecording,
    startRecording: () => startRecording().catch(showFailure),
    sendRecording: () => sendRecording().catch(showFailure),
  };
}
