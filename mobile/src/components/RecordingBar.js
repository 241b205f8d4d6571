import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';
import { WAVEFORM_BAR_COUNT } from '@porchlight/core/chat';
import { formatVideoDuration } from '@porchlight/core/video';
import { t } from '../i18n';
import { TARGET, themed } from '../theme';
import IconButton from './IconButton';
import { Across } from './Layout';
import Txt from './Txt';
import Waveform from './Waveform';

const SILENT_LEVELS = Array(WAVEFORM_BAR_COUNT).fill(0);

/** Replaces a `WritingBar` while `useVoiceRecorder` is recording. */
export default function RecordingBar({ durationMs, levels, sendLabel, onSend, onDiscard }) {
  const styles = useStyles();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Across gap={4} style={styles.bar}>
      <IconButton
        icon="trash"
        color="negative"
        size={40}
        label={t('chat.discardRecording')}
        onPress={onDiscard}
      />
      <Across grow style={styles.meter}>
        <View accessible role="img" aria-label={t('chat.recording')} style={styles.indicator} />
        <Txt weight="700" color="heading" role="timer" style={styles.time}>
          {formatVideoDuration(durationMs)}
        </Txt>
        <Waveform levels={[...SILENT_LEVELS, ...levels].slice(-WAVEFORM_BAR_COUNT)} color="violet" />
      </Across>
      <IconButton
        icon="send"
        size={40}
        iconSize={18}
        fill="fill"
        color="onFill"
        label={sendLabel}
        onPress={onSend}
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
