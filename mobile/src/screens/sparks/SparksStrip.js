import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import Picture from '../../components/Picture';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { nameOf, useCan, useMembersById } from '../../hooks/useFamily';
import { usePosts } from '../../hooks/useWall';
import { t } from '../../i18n';
import HexagonFrame from './HexagonFrame';

const ITEM_COUNT_MAX = 12;

function StripItem({ title, label = title, onPress, children }) {
  return (
    <Tap label={label} onPress={onPress} style={styles.item}>
      <HexagonFrame>{children}</HexagonFrame>
      <Txt size={11} weight="600" numberOfLines={1}>
        {title}
      </Txt>
    </Tap>
  );
}

/** The latest Sparks, in a horizontal list at the top of the Wall. */
export default function SparksStrip() {
  const navigation = useNavigation();
  const sparks = usePosts('spark').docs.slice(0, ITEM_COUNT_MAX);
  const membersById = useMembersById();
  const canPost = useCan('post');
  if (!canPost && sparks.length === 0) return null;

  function renderSpark({ id, authorId, mediaIds }) {
    const name = nameOf(membersById[authorId]);
    return (
      <StripItem
        key={id}
        title={name.split(' ')[0]}
        label={t('sparks.open', { name })}
        onPress={() => navigation.navigate('Sparks', { postId: id })}
      >
        <Picture holder={`posts/${id}`} id={mediaIds[0]} style={styles.fill} />
      </StripItem>
    );
  }

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
      {canPost && (
        <StripItem title={t('sparks.new')} onPress={() => navigation.navigate('NewSpark')}>
          <Gradient style={styles.fill}>
            <Icon name="videocam" size={22} color="onFill" />
          </Gradient>
        </StripItem>
      )}
      {sparks.map(renderSpark)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: 16, paddingTop: 14 },
  item: { alignItems: 'center', gap: 4, maxWidth: 120 },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
