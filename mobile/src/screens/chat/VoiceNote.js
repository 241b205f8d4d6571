import { StyleSheet } from 'react-native';
import { formatVideoDuration } from '@porchlight/core/video';
import { decodeWaveform } from '@porchlight/core/waveform';
import IconButton from '../../components/IconButton';
import { Across } from '../../components/Layout';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import Waveform from '../../components/Waveform';
import { t } from '../../i18n';
import { getBubbleTextColor } from './formatting';
import { useVoicePlayback } from './VoicePlayback';

export default function VoiceNote({ message, isOwn }) {
  const playback = useVoicePlayback();
  const { durationMs = 0, waveform } = message.media;
  const color = getBubbleTextColor(isOwn);
  const isCurrent = playback.messageId === message.id;
  const isPlaying = isCurrent && playback.isPlaying;
  const timeText = formatVideoDuration(isCurrent ? playback.positionMs : durationMs);
  const time = (
    <Txt size={12} weight="600" color={color} style={styles.time}>
      {timeText}
    </Txt>
  );

  return (
    <Across gap={6} style={styles.voiceNote}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        size={36}
        fill={isOwn ? 'onFill' : 'fill'}
        color={isOwn ? 'fill' : 'onFill'}
        label={isPlaying ? t('chat.pauseVoiceNote') : t('chat.playVoiceNote')}
        disabled={Boolean(message.parcelId) || playback.isSuspended}
        onPress={isPlaying ? playback.pause : () => playback.play(message)}
      />
      <Waveform
        levels={decodeWaveform(waveform)}
        color={isOwn ? 'onFill' : 'fill'}
        progress={isCurrent ? playback.positionMs / durationMs : 1}
      />
      {isPlaying ? (
        <Tap
          label={t('chat.changePlaybackRate', { time: timeText, rate: playback.rate })}
          onPress={playback.cycleRate}
          style={styles.rate}
        >
          {time}
          <Txt size={12} weight="800" color={color}>
            {t('chat.playbackRate', { rate: playback.rate })}
          </Txt>
        </Tap>
      ) : (
        time
      )}
    </Across>
  );
}

const styles = StyleSheet.create({
  voiceNote: { paddingHorizontal: 8, paddingTop: 6 },
  time: { minWidth: 44, textAlign: 'center', fontVariant: ['tabular-nums'] },
  rate: { alignItems: 'center' },
});
