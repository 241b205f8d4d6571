import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Button from '../../components/Button';
import { Down } from '../../components/Layout';
import LinkedText from '../../components/LinkedText';
import SendState from '../../components/SendState';
import { t } from '../../i18n';
import { themed } from '../../theme';
import PostByline from './PostByline';
import PostMedia from './PostMedia';
import Reactions from './Reactions';

const PREVIEW_LINE_COUNT = 10;
const PREVIEW_CHARACTERS_MAX = 700;

const isLongText = (text) =>
  text.length > PREVIEW_CHARACTERS_MAX || text.split('\n').length > PREVIEW_LINE_COUNT;

/** A post on the Wall or, `opened`, at the top of its own page. */
function PostCard({ post, opened }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const arrived = post.parcelId !== post.id;
  const count = post.commentCount ?? 0;
  const isTruncated = !opened && arrived && isLongText(post.text);
  const openPost = () => navigation.navigate('Post', { postId: post.id });

  // The list reuses a card for another post, so parts with state of their own are keyed.
  return (
    <Down gap={8} role="article" style={styles.card}>
      <PostByline post={post} withMenu={arrived} />
      {Boolean(post.text) && (
        <LinkedText
          text={post.text}
          size={15}
          selectable
          numberOfLines={isTruncated ? PREVIEW_LINE_COUNT : undefined}
          style={styles.inset}
        />
      )}
      {isTruncated && (
        <Button small look="quiet" title={t('post.readMore')} onPress={openPost} style={styles.readMore} />
      )}
      {post.mediaIds.length > 0 && <PostMedia key={`media ${post.id}`} post={post} />}
      {post.parcelId && <SendState parcelId={post.parcelId} style={styles.inset} />}
      {arrived && (
        <Reactions key={post.id} post={post} spread={opened} style={styles.inset}>
          {!opened && (
            <Button
              small
              look="quiet"
              icon="chatbubble-outline"
              title={t('post.comments', { count })}
              onPress={openPost}
            />
          )}
        </Reactions>
      )}
    </Down>
  );
}

export default memo(PostCard);

const useStyles = themed((colors) => ({
  card: { paddingTop: 12, paddingBottom: 8, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  readMore: { alignSelf: 'flex-start', marginLeft: 4 },
  inset: { marginHorizontal: 16 },
}));
