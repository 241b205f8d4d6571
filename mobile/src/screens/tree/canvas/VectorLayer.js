import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildLinesPath, buildMarkersPath } from '@porchlight/core/tree/svgPaths';
import { useColors } from '../../../theme';
import { LINE_STYLES, getLineStyleName, getStrokeProps } from './appearance';

// Below this zoom, lines fade so that they do not obscure the markers.
const OPAQUE_LINES_ZOOM_MIN = 0.1;
const LINE_OPACITY_MIN = 0.4;

/**
 * Draws the `lines`, and a plain marker for each of `markerCards`, inside `rectangle`. The SVG is sized in screen
 * pixels and scaled back to layout units, because phones allocate a bitmap of its unscaled size.
 */
function VectorLayer({ rectangle, zoom, lines, markerCards, highlight }) {
  const colors = useColors();
  const width = Math.ceil((rectangle.right - rectangle.left) * zoom);
  const height = Math.ceil((rectangle.bottom - rectangle.top) * zoom);
  const layerStyle = {
    left: rectangle.left,
    top: rectangle.top,
    width,
    height,
    transform: [{ scale: 1 / zoom }],
  };
  const lineOpacity = Math.min(1, Math.max(LINE_OPACITY_MIN, zoom / OPAQUE_LINES_ZOOM_MIN));

  function renderLines(styleName) {
    const matchingLines = lines.filter(
      (line) => (highlight.lines.has(line) ? 'path' : getLineStyleName(line)) === styleName,
    );
    const pathData = buildLinesPath(matchingLines, rectangle, zoom);
    if (!pathData) return null;
    const opacity = styleName === 'path' ? 1 : lineOpacity;
    return (
      <Path
        key={styleName}
        testID={`lines-${styleName}`}
        d={pathData}
        strokeOpacity={opacity}
        {...getStrokeProps(colors, styleName, zoom)}
      />
    );
  }

  function renderMarkers(fill) {
    const getFill = ({ id, generation }) =>
      highlight.personIds.has(id) ? colors.aqua : colors.generations[generation % colors.generations.length];
    const pathData = buildMarkersPath(
      markerCards.filter((card) => getFill(card) === fill),
      rectangle,
      zoom,
    );
    return pathData ? <Path key={fill} testID="person-markers" d={pathData} fill={fill} /> : null;
  }

  return (
    <View aria-hidden style={[styles.layer, layerStyle]}>
      <Svg width={width} height={height}>
        {Object.keys(LINE_STYLES).map(renderLines)}
        {[...colors.generations, colors.aqua].map(renderMarkers)}
      </Svg>
    </View>
  );
}

export default memo(VectorLayer);

const styles = StyleSheet.create({
  layer: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
});
