import { useEffect } from 'react';
import SharedRecordingBar from '../../components/RecordingBar';
import { t } from '../../i18n';
import { useVoicePlayback } from './VoicePlayback';

/** Replaces the text input, and pauses playback, while `voiceNote` (a `useVoiceNoteDraft` result) is recording. */
export default function RecordingBar({ voiceNote }) {
  const { suspend } = useVoicePlayback();
  useEffect(() => suspend(), [suspend]);

  return (
    <SharedRecordingBar
      durationMs={voiceNote.durationMs}
      levels={voiceNote.levels}
      sendLabel={t('chat.sendRecording')}
      onSend={voiceNote.send.run}
      onDiscard={voiceNote.discard.run}
    />
  );
}
