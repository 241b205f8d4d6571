import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { mediaTypeOf, thumbOf } from '@porchlight/core/media';
import { usePicture } from '../hooks/usePicture';
import { t } from '../i18n';
import Icon from './Icon';

/** A stored or queued photo, or a video's poster. It shows the thumbnail, and with `full` then the photo itself. */
export default function Picture({ holder, id, full, fit = 'cover', label = '', onLoad, style }) {
  const thumb = usePicture(holder, thumbOf(id));
  const whole = usePicture(holder, full && mediaTypeOf(id) === 'image' ? id : null);
  const uri = whole.uri ?? thumb.uri;
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          alt={label}
          accessibilityLabel={label}
          recyclingKey={id}
          contentFit={fit}
          onLoad={onLoad}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        thumb.failed && (
          <View role="img" aria-label={t('picture.missing')}>
            <Icon name="cloud-offline-outline" color="faint" />
          </View>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
