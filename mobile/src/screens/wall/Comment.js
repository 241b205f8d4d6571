import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { isAdmin } from '@porchlight/core/permissions';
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
import { removeComment } from '../../store/wall';

function CommentMenu({ comment }) {
  const dispatch = useDispatch();
  const me = useMe();
  const copy = useCopy();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const actions = [
    { icon: 'copy', title: t('common.copyText'), onPress: () => copy(comment.text) },
    (comment.authorId === me.id || isAdmin(me)) && {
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
        </Txt>
        <LinkedText selectable text={comment.text} />
        {comment.parcelId && <SendState parcelId={comment.parcelId} />}
      </Down>
      {!comment.parcelId && <CommentMenu comment={comment} />}
    </Across>
  );
}
