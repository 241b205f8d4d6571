import Button from '../../components/Button';
import FeedState from '../../components/FeedState';
import { Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import { useComments } from '../../hooks/useWall';
import { t } from '../../i18n';
import Comment from './Comment';

/** A post's latest comments, oldest first. */
export default function Comments({ postId }) {
  const comments = useComments(postId);
  if (comments.docs.length === 0) {
    return (
      <FeedState feed={comments}>
        <Txt color="supporting" center>
          {t('comment.none')}
        </Txt>
      </FeedState>
    );
  }
  return (
    <Down>
      {comments.hasMore && <Button look="quiet" title={t('comment.earlier')} onPress={comments.loadMore} />}
      {comments.docs.toReversed().map((comment) => (
        <Comment key={comment.id} comment={comment} />
      ))}
    </Down>
  );
}
