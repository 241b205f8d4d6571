import { useState } from 'react';
import { View } from 'react-native';
import { Across, Down } from '../../components/Layout';
import Lightbox from '../../components/Lightbox';
import Pager from '../../components/Pager';
import Picture from '../../components/Picture';
import Tap from '../../components/Tap';
import { t } from '../../i18n';
import { themed } from '../../theme';

/** A post's square carousel. */
export default function PostMedia({ post }) {
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const [viewing, setViewing] = useState(false);
  const items = post.mediaIds.map((id) => ({ id, holder: `posts/${post.id}` }));

  const renderItem = (item, at) => (
    <Tap
      label={t('picture.open', { number: at + 1, count: items.length })}
      onPress={() => setViewing(true)}
      style={styles.fill}
    >
      <Picture full {...item} style={styles.fill} />
    </Tap>
  );

  return (
    <Down gap={8}>
      <Pager items={items} index={index} onIndex={setIndex} renderItem={renderItem} style={styles.square} />
      {items.length > 1 && (
        <Across gap={5} style={styles.dots}>
          {items.map(({ id }, at) => (
            <View key={id} style={[styles.dot, at === index && styles.current]} />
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
