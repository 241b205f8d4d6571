import { FlashList } from '@shopify/flash-list';
import { useOnline } from '../hooks/useSession';
import FeedState from './FeedState';
import ListCell from './ListCell';
import { useBottomClearance } from './Screen';
import Skeleton from './Skeleton';

const CLEAR_OF_DISC = 88;
const idOf = ({ id }) => id;

/** A long list of a `useLive` feed: it mounts only what is in view, loads more at its end, and has every state. */
export default function FeedList({ feed, empty, ...list }) {
  const online = useOnline();
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={feed.docs}
      keyExtractor={idOf}
      onEndReached={feed.hasMore ? feed.loadMore : undefined}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 80 }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: useBottomClearance() + CLEAR_OF_DISC }}
      ListEmptyComponent={<FeedState feed={feed}>{empty}</FeedState>}
      ListFooterComponent={feed.hasMore && online ? <Skeleton rows={1} /> : null}
      {...list}
    />
  );
}
