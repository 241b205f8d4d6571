import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { View } from 'react-native';
import { WAVEFORM_BAR_COUNT } from '@porchlight/core/chat';
import { formatVideoDuration } from '@porchlight/core/video';
import IconButton from '../../components/IconButton';
import { Across } from '../../components/Layout';
import Txt from '../../components/Txt';
import Waveform from '../../components/Waveform';
import { t } from '../../i18n';
import { TARGET, themed } from '../../theme';
import { useVoicePlayback } from './VoicePlayback';

const SILENT_LEVELS = Array(WAVEFORM_BAR_COUNT).fill(0);

/** Replaces the text input while `voiceNote`, a `useVoiceNoteDraft` result, is recording. */
export default function RecordingBar({ voiceNote }) {
  const styles = useStyles();
  const { suspend } = useVoicePlayback();
  useEffect(() => suspend(), [suspend]);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Across gap={4} style={styles.bar}>
      <IconButton
        icon="trash"
        color="negative"
        size={40}
        label={t('chat.discardRecording')}
        onPress={voiceNote.discard.run}
      />
      <Across grow style={styles.meter}>
        <View accessible role="img" aria-label={t('chat.recording')} style={styles.indicator} />
        <Txt weight="700" color="heading" role="timer" style={styles.time}>
          {formatVideoDuration(voiceNote.durationMs)}
        </Txt>
        <Waveform
          levels={[...SILENT_LEVELS, ...voiceNote.levels].slice(-WAVEFORM_BAR_COUNT)}
          color="violet"
        />
      </Across>
      <IconButton
        icon="send"
        size={40}
        iconSize={18}
        fill="fill"
        color="onFill"
        label={t('chat.sendRecording')}
        onPress={voiceNote.send.run}
      />
    </Across>
  );
}

const useStyles = themed((colors) => ({
  bar: { paddingHorizontal: 12, paddingVertical: 8, borderTopWidth: 1, borderTopColor: colors.hairline },
  meter: {
    minHeight: TARGET,
    paddingHorizontal: 14,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  indicator: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.stop },
  time: { fontVariant: ['tabular-nums'] },
}));
