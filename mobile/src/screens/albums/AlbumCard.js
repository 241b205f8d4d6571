import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AUDIENCE_ICONS } from '../../components/AudiencePicker';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import { Across, Down } from '../../components/Layout';
import Picture from '../../components/Picture';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { getAlbumPath } from '../../store/albums';
import { themed } from '../../theme';
import { formatAlbumSummary } from './albumText';

export default function AlbumCard({ album }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const summary = formatAlbumSummary(album);
  return (
    <Tap
      label={`${album.title}, ${summary}`}
      onPress={() => navigation.navigate('Album', { albumId: album.id })}
      style={styles.card}
    >
      <View style={styles.cover}>
        {album.coverId ? (
          <Picture holder={getAlbumPath(album.id)} id={album.coverId} style={styles.fill} />
        ) : (
          <Gradient name="dusk" style={styles.fill}>
            <Icon name="images" size={40} color="onFill" />
          </Gradient>
        )}
      </View>
      <Down gap={2} style={styles.details}>
        <Txt kind="row" weight="700" numberOfLines={2}>
          {album.title}
        </Txt>
        <Across gap={5}>
          <Icon name={AUDIENCE_ICONS[album.audience]} size={12} color="violet" />
          <Txt kind="caption" style={styles.summary}>
            {summary}
          </Txt>
        </Across>
      </Down>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    marginHorizontal: 6,
    marginTop: 12,
    overflow: 'hidden',
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  cover: { width: '100%', aspectRatio: 1, backgroundColor: colors.well },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  details: { padding: 12 },
  summary: { flex: 1 },
}));
