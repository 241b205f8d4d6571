import { View } from 'react-native';
import FeedState from '../../components/FeedState';
import Screen from '../../components/Screen';
import useMarkAlertsRead from '../../hooks/useMarkAlertsRead';
import { usePost } from '../../hooks/useWall';
import { t } from '../../i18n';
import CommentBar from './CommentBar';
import Comments from './Comments';
import PostCard from './PostCard';

export default function PostPage({ route }) {
  const { postId } = route.params;
  const feed = usePost(postId);
  const post = feed.doc;
  useMarkAlertsRead(`/post/${postId}`);
  return (
    <Screen title={t('post.title')} footer={post && <CommentBar key={postId} post={post} />}>
      {post ? (
        <>
          <View style={{ margin: -16, marginBottom: 0 }}>
            <PostCard opened post={post} />
          </View>
          <Comments postId={postId} />
        </>
      ) : (
        <FeedState feed={feed} />
      )}
    </Screen>
  );
}
