import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { VOICE_NOTE_MAX_MS } from '@porchlight/core/chat';
import { encodeWaveform } from '@porchlight/core/waveform';
import { keepAttachment } from '../device/attachments';
import { t } from '../i18n';
import useIsScreenVisible from './useIsScreenVisible';
import { useUid } from './useSession';
import useTask from './useTask';
import useVoiceRecorder from './useVoiceRecorder';

/**
 * Records a voice note and passes the attachment to `onSend`. A recording that is interrupted by the duration limit,
 * by navigation or by backgrounding goes to `onInterrupt` instead, so that it is not lost.
 */
export default function useVoiceNoteDraft({ onSend, onInterrupt }) {
  const navigation = useNavigation();
  const uid = useUid();
  const isScreenVisible = useIsScreenVisible();
  const recorder = useVoiceRecorder();
  const { isRecording, durationMs, levels } = recorder;

  async function finishRecording() {
    const { levels: recordedLevels, ...recording } = await recorder.stop();
    return keepAttachment(uid, { type: 'audio', ...recording, waveform: encodeWaveform(recordedLevels) });
  }

  const start = useTask(recorder.start);
  const discard = useTask(recorder.cancel);
  const send = useTask(async () => onSend(await finishRecording()));
  const interrupt = useTask(async () => onInterrupt(await finishRecording()), {
    done: t('chat.recordingKept'),
  });

  const shouldInterrupt = isRecording && (!isScreenVisible || durationMs >= VOICE_NOTE_MAX_MS);
  const handleInterrupt = useEffectEvent(() => interrupt.run());
  useEffect(() => {
    if (shouldInterrupt) handleInterrupt();
  }, [shouldInterrupt]);

  usePreventRemove(isRecording, async ({ data }) => {
    await interrupt.run();
    navigation.dispatch(data.action);
  });

  return { isRecording, durationMs, levels, start, discard, send };
}
