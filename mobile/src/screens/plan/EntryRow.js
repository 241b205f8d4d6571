import { StyleSheet, View } from 'react-native';
import { Across, Down } from '../../components/Layout';
import Pill from '../../components/Pill';
import SendState from '../../components/SendState';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { useColors } from '../../theme';

/** The layout shared by agenda rows. `checkbox` replaces the colour bar, and `pill` holds `Pill` props. */
export default function EntryRow({ color, checkbox, title, detail, pill, isStruckOut, parcelId, onPress }) {
  const colors = useColors();
  return (
    <View>
      <Across gap={0}>
        {checkbox}
        <Tap
          label={[title, detail, pill?.text].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.button}
        >
          {!checkbox && <View style={[styles.bar, { backgroundColor: colors[color] }]} />}
          <Across grow wrap gap={6}>
            <Down gap={2} style={styles.text}>
              <Txt
                kind="row"
                numberOfLines={2}
                color={isStruckOut ? 'supporting' : 'heading'}
                style={isStruckOut && styles.struckOut}
              >
                {title}
              </Txt>
              <Txt kind="caption" numberOfLines={3}>
                {detail}
              </Txt>
            </Down>
            {pill && <Pill {...pill} />}
          </Across>
        </Tap>
      </Across>
      {parcelId && <SendState parcelId={parcelId} style={styles.sendState} />}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 12, paddingRight: 14 },
  bar: { width: 4, height: 40, borderRadius: 2, marginHorizontal: 14 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  struckOut: { textDecorationLine: 'line-through' },
  sendState: { marginHorizontal: 14, marginBottom: 12 },
});
