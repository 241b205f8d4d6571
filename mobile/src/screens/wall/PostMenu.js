import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { can, isAdmin } from '@porchlight/core/permissions';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../components/MenuSheet';
import useCopy from '../../hooks/useCopy';
import { useMe } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { removePost, setPostAudience } from '../../store/wall';
import AudienceSheet from './AudienceSheet';
import EditPostSheet from './EditPostSheet';

export default function PostMenu({ post, color = 'supporting' }) {
  const dispatch = useDispatch();
  const me = useMe();
  const copy = useCopy();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);

  const mine = post.authorId === me.id;
  const actions = [
    post.text && { icon: 'copy', title: t('common.copyText'), onPress: () => copy(post.text) },
    (mine ? can(me, 'post') : isAdmin(me)) && {
      icon: 'create',
      title: t('post.edit'),
      onPress: () => setOpen('edit'),
    },
    mine && { icon: 'eye', title: t('audience.change'), onPress: () => setOpen('audience') },
    (mine || isAdmin(me)) && {
      icon: 'trash',
      danger: true,
      title: t('post.remove'),
      onPress: () => setOpen('remove'),
    },
  ];
  if (!actions.some(Boolean)) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        fill={null}
        color={color}
        label={t('post.options')}
        onPress={() => setOpen('menu')}
      />
      <MenuSheet visible={open === 'menu'} title={t('post.options')} actions={actions} onClose={close} />
      {open === 'edit' && <EditPostSheet post={post} onClose={close} />}
      {open === 'audience' && (
        <AudienceSheet
          current={post.audience}
          onSave={(audience) => dispatch(setPostAudience(post, audience))}
          onClose={close}
        />
      )}
      {open === 'remove' && (
        <ConfirmSheet
          title={t('post.removeTitle')}
          text={t('post.removeText')}
          confirm={t('common.delete')}
          onConfirm={() => dispatch(removePost(post))}
          onClose={close}
        />
      )}
    </>
  );
}
