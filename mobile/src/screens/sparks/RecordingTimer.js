import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SECOND } from '@porchlight/core/time';
import { SPARK_SECONDS_MAX, formatVideoDuration } from '@porchlight/core/video';
import { Across } from '../../components/Layout';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { PILL, themed, tint } from '../../theme';

const LIMIT_MS = SPARK_SECONDS_MAX * SECOND;
const TICK_MS = 200;

/** The progress bar and elapsed time of a recording. Remount it to reset it. */
export default function RecordingTimer({ isRunning }) {
  const styles = useStyles();
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    if (!isRunning) return undefined;
    const startedAt = Date.now();
    const interval = setInterval(() => setElapsedMs(Math.min(LIMIT_MS, Date.now() - startedAt)), TICK_MS);
    return () => clearInterval(interval);
  }, [isRunning]);

  return (
    <>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${(100 * elapsedMs) / LIMIT_MS}%` }]} />
      </View>
      <Across gap={6} role="timer" style={styles.pill}>
        <View style={[styles.indicator, isRunning && styles.activeIndicator]} />
        <Txt size={13} weight="700" color="onFill" style={styles.time}>
          {t('sparkCamera.timer', {
            elapsed: formatVideoDuration(elapsedMs),
            limit: formatVideoDuration(LIMIT_MS),
          })}
        </Txt>
      </Across>
    </>
  );
}

const useStyles = themed((colors) => ({
  track: {
    flex: 1,
    height: 4,
    marginHorizontal: 8,
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: tint(colors.onFill, 0.3),
  },
  progress: { height: '100%', backgroundColor: colors.stop },
  pill: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: PILL, backgroundColor: colors.scrim },
  indicator: { width: 8, height: 8, borderRadius: 4, backgroundColor: tint(colors.onFill, 0.5) },
  activeIndicator: { backgroundColor: colors.stop },
  time: { fontVariant: ['tabular-nums'] },
}));
