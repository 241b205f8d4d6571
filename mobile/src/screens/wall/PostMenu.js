import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { can, isAdmin } from '@porchlight/core/permissions';
import { POST_TEXT_MAX } from '@porchlight/core/wall';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../components/MenuSheet';
import useCopy from '../../hooks/useCopy';
import { useMe } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { editPost, removePost, setPostAudience } from '../../store/wall';
import AudienceSheet from './AudienceSheet';
import EditTextSheet from './EditTextSheet';

export default function PostMenu({ post, color = 'supporting' }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const me = useMe();
  const copy = useCopy();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);

  const isAuthor = post.authorId === me.id;
  const actions = [
    post.text && { icon: 'copy', title: t('common.copyText'), onPress: () => copy(post.text) },
    (isAuthor ? can(me, 'post') : isAdmin(me)) && {
      icon: 'create',
      title: t('post.edit'),
      onPress: () => setOpen('edit'),
    },
    isAuthor && { icon: 'eye', title: t('audience.change'), onPress: () => setOpen('audience') },
    !isAuthor && {
      icon: 'flag',
      title: t('post.report'),
      onPress: () => navigation.navigate('Report', { targetPath: `posts/${post.id}` }),
    },
    (isAuthor || isAdmin(me)) && {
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
      {open === 'edit' && (
        <EditTextSheet
          item={post}
          title={t('post.edit')}
          hint={!isAuthor && t('post.adminEditNote')}
          limit={POST_TEXT_MAX}
          onSave={(text) => dispatch(editPost(post, text))}
          onClose={close}
        />
      )}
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
