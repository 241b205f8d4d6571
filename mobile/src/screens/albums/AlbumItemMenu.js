import { useState } from 'react';
import { can, isAdmin } from '@porchlight/core/permissions';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../components/MenuSheet';
import { nameOf, useMe, useMember } from '../../hooks/useFamily';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { removeAlbumItem, updateAlbum } from '../../store/albums';
import ItemDateSheet from './ItemDateSheet';

export default function AlbumItemMenu({ album, item }) {
  const me = useMe();
  const ownerName = nameOf(useMember(item.ownerId));
  const setCover = useThunk(() => updateAlbum(album.id, { coverId: item.id }));
  const remove = useThunk(() => removeAlbumItem(item));
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const isOwner = item.ownerId === me.id;
  const isAuthor = album?.authorId === me.id;
  const canSetCover = isAuthor && can(me, 'post') && album.coverId !== item.id;
  const removeLabel = isOwner ? t('common.delete') : t('albumItem.return');
  const actions = [
    isOwner && { icon: 'calendar', title: t('albumItem.changeDate'), onPress: () => setOpenSheet('date') },
    canSetCover && { icon: 'image', title: t('albumItem.setCover'), onPress: setCover.run },
    (isOwner || isAuthor || isAdmin(me)) && {
      icon: 'trash',
      danger: true,
      title: removeLabel,
      onPress: () => setOpenSheet('remove'),
    },
  ];
  if (!actions.some(Boolean)) return null;

  // Not awaited, so that the sheet closes first: removing the last item closes the viewer, and iOS cannot dismiss two
  // stacked Modals at once.
  function startRemoval() {
    remove.run();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="onFill"
        fill={null}
        iconSize={24}
        label={t('albumItem.options')}
        disabled={remove.busy}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        visible={openSheet === 'menu'}
        title={t('albumItem.options')}
        actions={actions}
        onClose={closeSheet}
      />
      {openSheet === 'date' && <ItemDateSheet item={item} onClose={closeSheet} />}
      {openSheet === 'remove' && (
        <ConfirmSheet
          title={isOwner ? t('albumItem.deleteTitle') : t('albumItem.returnTitle')}
          text={isOwner ? t('albumItem.deleteText') : t('albumItem.returnText', { name: ownerName })}
          confirm={removeLabel}
          onConfirm={startRemoval}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
