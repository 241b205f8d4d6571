import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import StoredVideo from '../../components/StoredVideo';
import Tap from '../../components/Tap';
import { nameOf, useMember } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { PILL, themed } from '../../theme';

/** Loops `spark` while `isActive`; a tap pauses or resumes it. */
export default function SparkVideo({ spark, isActive, isMuted }) {
  const styles = useStyles();
  const authorName = nameOf(useMember(spark.authorId));
  const [isPaused, setIsPaused] = useState(false);
  return (
    <StoredVideo
      isLooping
      holder={`posts/${spark.id}`}
      mediaId={spark.mediaIds[0]}
      label={t('sparks.video', { name: authorName })}
      isPlaying={isActive && !isPaused}
      isMuted={isMuted}
      onAutoplayBlocked={() => setIsPaused(true)}
      style={styles.video}
    >
      {isActive && (
        <Tap
          label={isPaused ? t('sparks.play') : t('sparks.pause')}
          onPress={() => setIsPaused(!isPaused)}
          style={[StyleSheet.absoluteFill, styles.centred]}
        >
          {isPaused && (
            <View style={[styles.centred, styles.playBadge]}>
              <Icon name="play" size={36} color="onFill" />
            </View>
          )}
        </Tap>
      )}
    </StoredVideo>
  );
}

const useStyles = themed((colors) => ({
  video: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  playBadge: { width: 76, height: 76, paddingLeft: 4, borderRadius: PILL, backgroundColor: colors.scrim },
}));
