import Lightbox from '../../components/Lightbox';
import { nameOf, useMembersById } from '../../hooks/useFamily';
import { t } from '../../i18n';
import AlbumItemMenu from './AlbumItemMenu';
import { formatItemDate } from './albumText';

/** `album` is omitted when `feed` has items of several albums. */
export default function AlbumViewer({ album, feed, start, onClose }) {
  const membersById = useMembersById();

  function formatCaption(item) {
    const parts = [formatItemDate(item)];
    if (!item.isQueued) parts.push(nameOf(membersById[item.ownerId]));
    if (item.id === album?.coverId) parts.push(t('album.cover'));
    return parts.join(' · ');
  }

  return (
    <Lightbox
      items={feed.docs}
      start={start}
      totalCount={Math.max(feed.docs.length, album?.itemCount ?? 0)}
      getCaption={formatCaption}
      renderActions={(item) => !item.isQueued && <AlbumItemMenu key={item.id} album={album} item={item} />}
      onEndReached={feed.loadMore}
      onClose={onClose}
    />
  );
}
