import { useCallback } from 'react';
import FeedList from '../../components/FeedList';
import AlbumCell from './AlbumCell';

const COLUMN_COUNT = 3;

// An inserted item shifts every later cell by one column, so no row can be used as a scroll anchor.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A grid of album items. `onOpen` receives the index of the pressed item; other props go to FeedList. */
export default function ItemGrid({ onOpen, ...listProps }) {
  const renderCell = useCallback(
    ({ item, index }) => <AlbumCell item={item} index={index} onOpen={onOpen} />,
    [onOpen],
  );
  return (
    <FeedList
      numColumns={COLUMN_COUNT}
      renderItem={renderCell}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      {...listProps}
    />
  );
}
