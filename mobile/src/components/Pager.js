import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import IconButton from './IconButton';

/** Shows one of `items` at a time, changed by a swipe or an arrow button. `index` is controlled by the parent. */
export default function Pager({ items, index, onIndex, renderItem, vertical, scrollEnabled = true, style }) {
  const listRef = useRef(null);
  const scrolledIndex = useRef(index);
  const alignedPageLength = useRef(0);
  const [size, setSize] = useState(null);
  const pageLength = vertical ? size?.height : size?.width;

  // `index` changes without a scroll when items are inserted or reordered.
  useEffect(() => {
    if (index === scrolledIndex.current) return;
    scrolledIndex.current = index;
    listRef.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  // Realigns after a resize, such as a rotation. Remounting the list instead would restart a playing video.
  function handleContentSizeChange() {
    if (alignedPageLength.current === pageLength) return;
    alignedPageLength.current = pageLength;
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const viewportLength = vertical ? layoutMeasurement.height : layoutMeasurement.width;
    const isResizing = Math.abs(viewportLength - alignedPageLength.current) > 1;
    if (isResizing) return;
    const nearestIndex = Math.round((vertical ? contentOffset.y : contentOffset.x) / pageLength);
    if (nearestIndex === scrolledIndex.current || !items[nearestIndex]) return;
    scrolledIndex.current = nearestIndex;
    onIndex(nearestIndex);
  }

  const renderArrow = (step, direction, label) =>
    items[index + step] && (
      <IconButton
        icon={`chevron-${direction}`}
        label={label}
        color="onFill"
        fill="scrim"
        size={32}
        style={[styles.arrow, styles[direction]]}
        onPress={() => listRef.current.scrollToIndex({ index: index + step })}
      />
    );

  return (
    <View testID="pager" style={style} onLayout={handleLayout}>
      {size && (
        <>
          <FlatList
            ref={listRef}
            horizontal={!vertical}
            pagingEnabled
            scrollEnabled={scrollEnabled}
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            showsVerticalScrollIndicator={false}
            data={items}
            initialScrollIndex={index}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, itemIndex) => ({
              length: pageLength,
              offset: pageLength * itemIndex,
              index: itemIndex,
            })}
            onContentSizeChange={handleContentSizeChange}
            onScroll={handleScroll}
            renderItem={(cell) => <View style={size}>{renderItem(cell.item, cell.index)}</View>}
          />
          {renderArrow(-1, vertical ? 'up' : 'back', t('common.previous'))}
          {renderArrow(1, vertical ? 'down' : 'forward', t('common.next'))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', top: '50%', marginTop: -22 },
  back: { left: 4 },
  forward: { right: 4 },
  up: { right: 12, top: '35%', marginTop: -44 },
  down: { right: 12, top: '35%', marginTop: 0 },
});
