import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Icon from '../../components/Icon';
import Picture from '../../components/Picture';
import StoredVideo from '../../components/StoredVideo';
import Tap from '../../components/Tap';
import { nameOf, useMember } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { PILL, themed } from '../../theme';

/** Loops `spark` while `isActive`; a tap pauses or resumes it. Without `hasPlayer` it shows only the poster. */
export default function SparkVideo({ spark, hasPlayer, isActive, isMuted }) {
  const styles = useStyles();
  const authorName = nameOf(useMember(spark.authorId));
  const [isPaused, setIsPaused] = useState(false);
  const [isPortrait, setIsPortrait] = useState(false);
  const screenSize = useWindowDimensions();
  const holder = `posts/${spark.id}`;
  const [mediaId] = spark.mediaIds;

  // Filling the screen in any other combination of orientations would crop most of the frame.
  const fit = isPortrait && screenSize.height > screenSize.width ? 'cover' : 'contain';
  const handlePosterLoad = ({ source }) => setIsPortrait(source.height > source.width);

  if (!hasPlayer)
    return <Picture holder={holder} id={mediaId} fit={fit} onLoad={handlePosterLoad} style={styles.video} />;
  return (
    <StoredVideo
      isLooping
      holder={holder}
      mediaId={mediaId}
      fit={fit}
      onPosterLoad={handlePosterLoad}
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
