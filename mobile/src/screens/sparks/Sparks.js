import EmptyState from '../../components/EmptyState';
import FeedState from '../../components/FeedState';
import Screen from '../../components/Screen';
import { useCan } from '../../hooks/useFamily';
import { usePosts } from '../../hooks/useWall';
import { t } from '../../i18n';
import SparkPlayer from './SparkPlayer';

export default function Sparks({ navigation, route }) {
  const sparks = usePosts('spark');
  const canPost = useCan('post');
  const startId = route.params?.postId;
  const openCamera = canPost ? () => navigation.navigate('NewSpark') : null;

  if (sparks.docs.length > 0) {
    return <SparkPlayer key={startId} feed={sparks} startId={startId} onRecord={openCamera} />;
  }
  return (
    <Screen glow title={t('sparks.title')}>
      <FeedState feed={sparks}>
        <EmptyState
          icon="flash"
          title={t('sparks.empty')}
          text={t('sparks.emptyText')}
          action={canPost && { title: t('sparks.emptyAction'), onPress: openCamera }}
        />
      </FeedState>
    </Screen>
  );
}
