import { useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { themed } from '../theme';
import IconButton from './IconButton';
import { Across, Down } from './Layout';
import Pager from './Pager';
import Picture from './Picture';
import Txt from './Txt';

/** The full-screen viewer. Each of `items` is `{id, holder, caption}`, and `start` is the index to open at. */
export default function Lightbox({ items, start = 0, onClose }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(start);
  const positionOf = (at) => t('picture.position', { number: at + 1, count: items.length });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('picture.viewer')}
      onRequestClose={onClose}
    >
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Across style={styles.bar}>
          <IconButton
            icon="close"
            color="onFill"
            fill={null}
            iconSize={26}
            label={t('common.close')}
            onPress={onClose}
          />
          <Down grow gap={0}>
            <Txt kind="row" color="onFill">
              {positionOf(index)}
            </Txt>
            <Txt kind="caption" color="onFill">
              {items[index]?.caption}
            </Txt>
          </Down>
        </Across>
        <Pager
          items={items}
          index={index}
          onIndex={setIndex}
          style={styles.fill}
          renderItem={({ id, holder }, at) => (
            <Picture full fit="contain" holder={holder} id={id} label={positionOf(at)} style={styles.fill} />
          )}
        />
      </View>
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.black },
  bar: { padding: 8 },
  fill: { flex: 1 },
}));
