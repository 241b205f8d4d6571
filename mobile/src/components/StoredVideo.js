import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOnline } from '../hooks/useSession';
import useVideoSource from '../hooks/useVideoSource';
import { t } from '../i18n';
import { themed, useColors } from '../theme';
import Button from './Button';
import { Down } from './Layout';
import Picture from './Picture';
import Txt from './Txt';
import VideoSurface from './VideoSurface';

/**
 * Plays a stored or queued video over its poster. `children` are drawn over the video once its source is resolved.
 * Other props go to `VideoSurface`.
 */
export default function StoredVideo({
  holder,
  mediaId,
  fit = 'contain',
  onPosterLoad,
  children,
  style,
  ...surfaceProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useOnline();
  const { uri, startSeconds, hasFailed, handleError, retry } = useVideoSource(holder, mediaId);
  return (
    <View style={[styles.frame, style]}>
      <Picture holder={holder} id={mediaId} fit={fit} onLoad={onPosterLoad} style={StyleSheet.absoluteFill} />
      {uri && (
        <>
          <VideoSurface
            key={uri}
            uri={uri}
            fit={fit}
            startSeconds={startSeconds}
            onError={handleError}
            {...surfaceProps}
          />
          {children}
        </>
      )}
      {!uri && !hasFailed && (
        <ActivityIndicator size="large" color={colors.onFill} aria-label={t('common.loading')} />
      )}
      {hasFailed && (
        <Down center style={styles.failure}>
          <Txt role="alert" color="onFill" center>
            {isOnline ? t('video.failed') : t('video.offline')}
          </Txt>
          <Button small title={t('common.tryAgain')} onPress={retry} />
        </Down>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.black,
  },
  failure: { maxWidth: 220, padding: 16, borderRadius: 18, backgroundColor: colors.scrim },
}));
