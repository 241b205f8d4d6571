import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { personOf, viewFinder } from '@porchlight/core/tree';
import { getResolution, simplifyLayout } from '@porchlight/core/tree/simplifyLayout';
import { clipRectangle, getVisibleRectangle } from '@porchlight/core/tree/viewport';
import useCanvasCamera, { OVERSCAN_PX } from '../../../hooks/useCanvasCamera';
import { t } from '../../../i18n';
import { formatOwnKinship } from '../../../utils/persons';
import PersonCard from './PersonCard';
import VectorLayer from './VectorLayer';

const FULL_CARD_ZOOM_MIN = 0.62;
const COMPACT_CARD_ZOOM_MIN = 0.28;
// A tree this small is cheap to mount whole, so it keeps its cards further out.
const SMALL_TREE_CARDS_MAX = 200;
const SMALL_TREE_CARD_ZOOM_MIN = 0.16;
// Browsers send a click to the card under the pointer when a drag ends.
const CLICK_AFTER_DRAG_MS = 250;
// Strokes and markers extend slightly beyond the layout's bounds.
const STROKE_PADDING_PX = 8;
const NO_CARDS = [];

function getDetailLevel(zoom, totalCardCount) {
  if (zoom >= FULL_CARD_ZOOM_MIN) return 'full';
  const minZoom = totalCardCount <= SMALL_TREE_CARDS_MAX ? SMALL_TREE_CARD_ZOOM_MIN : COMPACT_CARD_ZOOM_MIN;
  return zoom >= minZoom ? 'compact' : 'marker';
}

/** Returns `{rectangle, cards, lines}`. The result stays the same while the whole tree is within the overscan. */
function useVisibleContent(layout, camera, size) {
  const resolution = getResolution(camera.zoom);
  const findVisible = useMemo(() => viewFinder(simplifyLayout(layout, resolution)), [layout, resolution]);
  const visibleRectangle = getVisibleRectangle(camera, size, OVERSCAN_PX);
  const { left, top, right, bottom } = clipRectangle(
    visibleRectangle,
    layout.bounds,
    STROKE_PADDING_PX / camera.zoom,
  );
  return useMemo(() => {
    const rectangle = { left, top, right, bottom };
    return { rectangle, ...findVisible(rectangle) };
  }, [bottom, findVisible, left, right, top]);
}

/**
 * The pannable, zoomable drawing of `layout`. It fills its parent, and centres `camera` in the area of `size` that
 * starts `size.top` below the parent's top. Only what is near the view is mounted.
 */
export default function TreeCanvas({ treeState, layout, camera, size, highlight, onMoveEnd, onPressPerson }) {
  const { bounds } = layout;
  const { elementRef, gesture, transformStyle, renderCamera, lastDragTimeMs } = useCanvasCamera({
    targetCamera: camera,
    bounds,
    size,
    onMoveEnd,
  });
  const { rectangle, cards, lines } = useVisibleContent(layout, renderCamera, size);
  const detailLevel = getDetailLevel(renderCamera.zoom, layout.cards.length);

  const handlePress = useCallback(
    (personId) => {
      if (Date.now() - lastDragTimeMs.get() > CLICK_AFTER_DRAG_MS) onPressPerson(personId);
    },
    [lastDragTimeMs, onPressPerson],
  );

  const renderCard = (card) => (
    <PersonCard
      key={card.id}
      card={card}
      person={personOf(treeState.tree, card.id)}
      kinshipText={formatOwnKinship(treeState, card.id)}
      isCompact={detailLevel === 'compact'}
      isOwn={card.id === treeState.ownPersonId}
      isHighlighted={highlight.personIds.has(card.id)}
      onPress={handlePress}
    />
  );

  return (
    <View
      ref={elementRef}
      testID="tree-canvas"
      role="group"
      aria-label={t('tree.canvas')}
      style={StyleSheet.absoluteFill}
    >
      <GestureHandlerRootView>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.clip}>
            <Animated.View
              style={[styles.content, { width: bounds.right, height: bounds.bottom }, transformStyle]}
            >
              <VectorLayer
                rectangle={rectangle}
                zoom={renderCamera.zoom}
                lines={lines}
                markerCards={detailLevel === 'marker' ? cards : NO_CARDS}
                highlight={highlight}
              />
              {detailLevel !== 'marker' && cards.map(renderCard)}
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
