import { useState } from 'react';
import { View } from 'react-native';
import { isVideoId } from '@porchlight/core/media';
import { Across, Down } from '../../components/Layout';
import Lightbox from '../../components/Lightbox';
import MediaThumbnail from '../../components/MediaThumbnail';
import Pager from '../../components/Pager';
import Tap from '../../components/Tap';
import { t } from '../../i18n';
import { themed } from '../../theme';

/** A post's square carousel. */
export default function PostMedia({ post }) {
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const [viewing, setViewing] = useState(false);
  const items = post.mediaIds.map((id) => ({ id, holder: `posts/${post.id}` }));

  const renderItem = ({ id, holder }, itemIndex) => (
    <Tap
      label={t(isVideoId(id) ? 'video.open' : 'picture.open', { number: itemIndex + 1, count: items.length })}
      onPress={() => setViewing(true)}
      style={styles.fill}
    >
      <MediaThumbnail large holder={holder} mediaId={id} style={styles.fill} />
    </Tap>
  );

  return (
    <Down gap={8}>
      <Pager items={items} index={index} onIndex={setIndex} renderItem={renderItem} style={styles.square} />
      {items.length > 1 && (
        <Across gap={5} style={styles.dots}>
          {items.map(({ id }, itemIndex) => (
            <View key={id} style={[styles.dot, itemIndex === index && styles.current]} />
          ))}
        </Across>
      )}
      {viewing && <Lightbox items={items} start={index} onClose={() => setViewing(false)} />}
    </Down>
  );
}

const useStyles = themed((colors) => ({
  square: { width: '100%', aspectRatio: 1, backgroundColor: colors.well },
  fill: { flex: 1 },
  dots: { justifyContent: 'center' },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.outline },
  current: { backgroundColor: colors.violet },
}));
