import { StyleSheet } from 'react-native';
import { Circle, Rect, Svg } from 'react-native-svg';
import { useColors } from '@porchlight/mobile/src/theme';

const BLOCK_WIDTH_PX = 92;
const BLOCK_HEIGHT_PX = 64;
const STREET_PX = 4;
const AVENUE_PX = 12;
const PALETTES = {
  dark: { road: '#2B3850', block: '#151E31', park: '#14352D', water: '#12304F' },
  light: { road: '#FFFFFF', block: '#E4E8EF', park: '#CDE9D0', water: '#C5E0F7' },
};

function getBlockKind(column, row) {
  const hash = (Math.imul(column, 73856093) ^ Math.imul(row, 19349663)) >>> 0;
  if (hash % 23 === 0) return 'water';
  return hash % 7 === 0 ? 'park' : 'block';
}

function listBlocks(origin, { width, height }) {
  const blocks = [];
  for (
    let column = Math.floor(origin.x / BLOCK_WIDTH_PX);
    column * BLOCK_WIDTH_PX < origin.x + width;
    column += 1
  ) {
    for (
      let row = Math.floor(origin.y / BLOCK_HEIGHT_PX);
      row * BLOCK_HEIGHT_PX < origin.y + height;
      row += 1
    ) {
      blocks.push({
        kind: getBlockKind(column, row),
        x: column * BLOCK_WIDTH_PX - origin.x,
        y: row * BLOCK_HEIGHT_PX - origin.y,
        width: BLOCK_WIDTH_PX - (column % 3 === 0 ? AVENUE_PX : STREET_PX),
        height: BLOCK_HEIGHT_PX - (row % 4 === 0 ? AVENUE_PX : STREET_PX),
      });
    }
  }
  return blocks;
}

/** Draws a fictional street grid and `circles`. `origin` is the world pixel at the top left corner. */
export default function DrawnTerrain({ origin, size, circles }) {
  const { scheme, fill } = useColors();
  const palette = PALETTES[scheme];
  return (
    <Svg aria-hidden width={size.width} height={size.height} style={styles.terrain}>
      <Rect width={size.width} height={size.height} fill={palette.road} />
      {listBlocks(origin, size).map(({ kind, ...bounds }, index) => (
        <Rect key={index} {...bounds} rx={kind === 'block' ? 5 : 16} fill={palette[kind]} />
      ))}
      {circles.map(({ id, x, y, radiusPx }) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={radiusPx}
          fill={fill}
          fillOpacity={0.18}
          stroke={fill}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  terrain: { position: 'absolute', pointerEvents: 'none' },
});
