import { StyleSheet, View, useWindowDimensions } from 'react-native';
import FloatingSelfView from './FloatingSelfView';
import ParticipantTile from './ParticipantTile';

const TILE_HEIGHT_RATIO = 6 / 5;

function ParticipantGrid({ participants }) {
  const { width, height } = useWindowDimensions();
  const columnCount = width > height && participants.length !== 4 ? 3 : 2;
  const rowCount = Math.ceil(participants.length / columnCount);
  const cellSize = {
    width: `${Math.floor(100 / columnCount)}%`,
    height: `${Math.floor(100 / rowCount)}%`,
    maxHeight: (width / columnCount) * TILE_HEIGHT_RATIO,
  };
  return (
    <View style={styles.grid}>
      {participants.map((participant) => (
        <View key={participant.memberId} style={[styles.cell, cellSize]}>
          <ParticipantTile participant={participant} />
        </View>
      ))}
    </View>
  );
}

/** Shows one remote participant at full size under a floating self-view, or several in a grid with `local`. */
export default function ParticipantLayout({ local, remotes }) {
  if (remotes.length > 1) return <ParticipantGrid participants={[...remotes, local]} />;
  const [remote] = remotes;
  return (
    <View style={styles.single}>
      <ParticipantTile isFullSize participant={remote ?? local} />
      {remote && local.isCameraOn && (
        <FloatingSelfView stream={local.videoStream} isMirrored={local.isMirrored} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  single: { flex: 1, marginHorizontal: 8 },
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
  },
  cell: { padding: 3 },
});
