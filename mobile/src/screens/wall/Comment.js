import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { can, isAdmin } from '@porchlight/core/permissions';
import { COMMENT_TEXT_MAX } from '@porchlight/core/wall';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import { Across, Down } from '../../components/Layout';
import LinkedText from '../../components/LinkedText';
import MemberAvatar from '../../components/MemberAvatar';
import MenuSheet from '../../components/MenuSheet';
import SendState from '../../components/SendState';
import TimeAgo from '../../components/TimeAgo';
import Txt from '../../components/Txt';
import useCopy from '../../hooks/useCopy';
import { nameOf, useMe, useMember } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { editComment, removeComment } from '../../store/wall';
import EditTextSheet from './EditTextSheet';

function CommentMenu({ comment }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const me = useMe();
  const copy = useCopy();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const isAuthor = comment.authorId === me.id;
  const actions = [
    { icon: 'copy', title: t('common.copyText'), onPress: () => copy(comment.text) },
    isAuthor &&
      can(me, 'comment') && { icon: 'create', title: t('comment.edit'), onPress: () => setOpen('edit') },
    !isAuthor && {
      icon: 'flag',
      title: t('comment.report'),
      onPress: () =>
        navigation.navigate('Report', { targetPath: `posts/${comment.postId}/comments/${comment.id}` }),
    },
    (isAuthor || isAdmin(me)) && {
      icon: 'trash',
      danger: true,
      title: t('comment.remove'),
      onPress: () => setOpen('remove'),
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        fill={null}
        color="supporting"
        size={30}
        label={t('comment.options')}
        onPress={() => setOpen('menu')}
      />
      <MenuSheet visible={open === 'menu'} title={t('comment.options')} actions={actions} onClose={close} />
      {open === 'edit' && (
        <EditTextSheet
          item={comment}
          title={t('comment.edit')}
          limit={COMMENT_TEXT_MAX}
          onSave={(text) => dispatch(editComment(comment, text))}
          onClose={close}
        />
      )}
      {open === 'remove' && (
        <ConfirmSheet
          title={t('comment.removeTitle')}
          text={t('comment.removeText')}
          confirm={t('common.delete')}
          onConfirm={() => dispatch(removeComment(comment))}
          onClose={close}
        />
      )}
    </>
  );
}

export default function Comment({ comment }) {
  return (
    <Across gap={10} testID="comment" style={{ alignItems: 'flex-start' }}>
      <MemberAvatar memberId={comment.authorId} size={34} />
      <Down grow gap={2}>
        <Txt kind="caption">
          <Txt size={13} weight="700" color="heading">
            {nameOf(useMember(comment.authorId))}
          </Txt>
          {' · '}
          <TimeAgo time={comment.createdAt} />
          {Boolean(comment.editedAt) && ` · ${t('post.edited')}`}
        </Txt>
        <LinkedText selectable text={comment.text} />
        {comment.parcelId && <SendState parcelId={comment.parcelId} />}
      </Down>
      {!comment.parcelId && <CommentMenu comment={comment} />}
    </Across>
  );
}
