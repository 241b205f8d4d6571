import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { getGroupOwnerId, isCustomGroup } from '@porchlight/core/chat';
import ConfirmSheet from '../../components/ConfirmSheet';
import MemberAvatar from '../../components/MemberAvatar';
import MenuSheet from '../../components/MenuSheet';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useCan, useMe, useMembers } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { removeGroupMember } from '../../store/channels';

const PAGE_SIZE = 30;

/** Lists a group's members. A row opens their profile, or a menu for the owner of a custom group. */
export default function ChannelMembers({ channel }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const myId = useMe().id;
  const canChat = useCan('chat');
  const members = useMembers().filter(({ id }) => channel.memberIds.includes(id));
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [selected, setSelected] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);

  const ownerId = isCustomGroup(channel) ? getGroupOwnerId(channel) : null;
  const closeSheet = () => setOpenSheet(null);
  const openProfile = (member) => navigation.navigate('Member', { memberId: member.id });

  function handleRowPress(member) {
    const canRemove = canChat && ownerId === myId && member.id !== myId;
    if (!canRemove) return openProfile(member);
    setSelected(member);
    setOpenSheet('menu');
  }

  const actions = [
    { icon: 'person', title: t('chat.viewProfile'), onPress: () => openProfile(selected) },
    {
      icon: 'person-remove',
      danger: true,
      title: t('chat.removeMember'),
      onPress: () => setOpenSheet('remove'),
    },
  ];

  return (
    <>
      <RowGroup label={t('member.count', { count: members.length })}>
        {members.slice(0, rowCount).map((member) => (
          <Row
            key={member.id}
            leading={<MemberAvatar memberId={member.id} size={34} />}
            title={member.displayName}
            detail={[member.id === myId && t('chat.you'), member.id === ownerId && t('chat.owner')]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => handleRowPress(member)}
          />
        ))}
        {members.length > rowCount && (
          <Row
            icon="chevron-down"
            title={t('chat.showMoreMembers')}
            trailing={null}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
      <MenuSheet
        visible={openSheet === 'menu'}
        title={selected?.displayName}
        actions={actions}
        onClose={closeSheet}
      />
      {openSheet === 'remove' && (
        <ConfirmSheet
          title={t('chat.removeMemberTitle', { name: selected.displayName })}
          text={t('chat.removeMemberText')}
          confirm={t('chat.removeMemberConfirm')}
          onConfirm={() => dispatch(removeGroupMember(channel.id, selected.id))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
