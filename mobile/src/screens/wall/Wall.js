import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import EmptyState from '../../components/EmptyState';
import FeedList from '../../components/FeedList';
import FloatingDisc from '../../components/FloatingDisc';
import Screen from '../../components/Screen';
import { useCan } from '../../hooks/useFamily';
import { usePosts } from '../../hooks/useWall';
import { t } from '../../i18n';
import PostCard from './PostCard';
import WallHeader from './WallHeader';
import WallIntro from './WallIntro';

const renderPost = ({ item }) => <PostCard post={item} />;

export default function Wall({ navigation }) {
  const list = useRef(null);
  useScrollToTop(list);
  const posts = usePosts('post');
  const mayPost = useCan('post');
  const compose = () => navigation.navigate('Compose');

  return (
    <Screen
      scroll={false}
      header={<WallHeader />}
      floating={mayPost && <FloatingDisc label={t('wall.newPost')} onPress={compose} />}
    >
      <FeedList
        ref={list}
        feed={posts}
        renderItem={renderPost}
        ListHeaderComponent={WallIntro}
        empty={
          <EmptyState
            icon="images"
            title={t('wall.empty')}
            text={t('wall.emptyText')}
            action={mayPost && { title: t('wall.emptyAction'), onPress: compose }}
          />
        }
      />
    </Screen>
  );
}
