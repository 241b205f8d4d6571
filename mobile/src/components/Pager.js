import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import IconButton from './IconButton';

/** Items side by side, one in view, reached by a swipe or an arrow. */
export default function Pager({ items, index, onIndex, renderItem, style }) {
  const list = useRef(null);
  const [size, setSize] = useState(null);

  const follow = ({ nativeEvent }) => {
    const nearest = Math.round(nativeEvent.contentOffset.x / size.width);
    if (nearest !== index && items[nearest]) onIndex(nearest);
  };
  const arrow = (step, icon, label, side) =>
    items[index + step] && (
      <IconButton
        icon={icon}
        label={label}
        color="onFill"
        fill="scrim"
        size={32}
        style={[styles.arrow, side]}
        onPress={() => list.current.scrollToIndex({ index: index + step })}
      />
    );

  return (
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && (
        <FlatList
          key={size.width}
          ref={list}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          data={items}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, at) => ({ length: size.width, offset: size.width * at, index: at })}
          onScroll={follow}
          renderItem={(cell) => <View style={size}>{renderItem(cell.item, cell.index)}</View>}
        />
      )}
      {arrow(-1, 'chevron-back', t('common.previous'), styles.left)}
      {arrow(1, 'chevron-forward', t('common.next'), styles.right)}
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', top: '50%', marginTop: -22 },
  left: { left: 4 },
  right: { right: 4 },
});
