import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { can, isAdmin } from '@porchlight/core/permissions';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useGoBack } from '../../components/Header';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../components/MenuSheet';
import { useMe } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { deleteAlbum, setAlbumAudience, updateAlbum } from '../../store/albums';
import AudienceSheet from '../wall/AudienceSheet';
import AlbumFormSheet from './AlbumFormSheet';

export default function AlbumMenu({ album }) {
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const me = useMe();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const isAuthor = album.authorId === me.id;
  if (!isAuthor && !isAdmin(me)) return null;

  const actions = [
    isAuthor &&
      can(me, 'post') && { icon: 'create', title: t('album.rename'), onPress: () => setOpenSheet('rename') },
    isAuthor && { icon: 'eye', title: t('audience.change'), onPress: () => setOpenSheet('audience') },
    { icon: 'trash', danger: true, title: t('album.delete'), onPress: () => setOpenSheet('delete') },
  ];

  async function handleDelete() {
    await dispatch(deleteAlbum(album));
    goBack();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('album.options')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        visible={openSheet === 'menu'}
        title={t('album.options')}
        actions={actions}
        onClose={closeSheet}
      />
      {openSheet === 'rename' && (
        <AlbumFormSheet
          album={album}
          onSave={({ title }) => dispatch(updateAlbum(album.id, { title }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'audience' && (
        <AudienceSheet
          current={album.audience}
          onSave={(audience) => dispatch(setAlbumAudience(album.id, audience))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('album.deleteTitle')}
          text={isAuthor ? t('album.deleteText') : t('album.deleteTextAsAdmin')}
          confirm={t('common.delete')}
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
