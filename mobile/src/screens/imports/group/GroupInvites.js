import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { personOf } from '@porchlight/core/tree';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import FeedState from '../../../components/FeedState';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import { Across, Down } from '../../../components/Layout';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Txt from '../../../components/Txt';
import { useGroupImport } from '../../../hooks/useImports';
import useTask from '../../../hooks/useTask';
import useTree from '../../../hooks/useTree';
import { t } from '../../../i18n';
import { sendGroupInvites } from '../../../store/imports';
import { formatDate } from '../../../utils/format';
import navigateToTree from '../../tree/navigateToTree';
import ListScreen from '../ListScreen';

const ICONS_BY_STATUS = {
  joined: { name: 'checkmark-done-circle', color: 'positive' },
  sent: { name: 'checkmark-circle', color: 'positive' },
  noAddress: { name: 'share-social', color: 'supporting' },
};

const getInviteId = ({ inviteId }) => inviteId;

function getInviteStatus({ inviteId, personId, address }, sentInviteIds, tree) {
  if (tree && personOf(tree, personId)?.memberId) return 'joined';
  if (sentInviteIds.includes(inviteId)) return 'sent';
  return address ? 'unsent' : 'noAddress';
}

function InviteRow({ invitee: { inviteId, name, address, status }, error, send }) {
  const navigation = useNavigation();
  const isUnsent = status === 'unsent';
  return (
    <Across gap={0}>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        detail={error ?? t(`groupInvites.status.${status}`, { address })}
        danger={Boolean(error)}
        trailing={isUnsent ? null : <Icon {...ICONS_BY_STATUS[status]} size={24} />}
        style={styles.row}
        onPress={() => navigation.navigate('Invite', { inviteId })}
      />
      {isUnsent && (
        <IconButton
          icon="send"
          color="violet"
          size={34}
          label={t('groupInvites.sendOne', { name })}
          disabled={send.busy}
          style={styles.sendButton}
          onPress={() => send.run([inviteId])}
        />
      )}
    </Across>
  );
}

function InviteList({ groupImport }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { tree } = useTree();
  const [errorsByInviteId, setErrorsByInviteId] = useState({});
  const [isConfirming, setIsConfirming] = useState(false);
  const send = useTask(async (inviteIds) =>
    setErrorsByInviteId(await dispatch(sendGroupInvites(groupImport.id, inviteIds))),
  );

  const invitees = groupImport.invitees.map((invitee) => ({
    ...invitee,
    status: getInviteStatus(invitee, groupImport.sentInviteIds, tree),
  }));
  const unsentIds = invitees.filter(({ status }) => status === 'unsent').map(getInviteId);
  const errorCount = Object.keys(errorsByInviteId).length;

  function handleSendAll() {
    setIsConfirming(false);
    return send.run(unsentIds);
  }

  const intro = (
    <Down gap={6}>
      <Txt kind="heading">{t('groupInvites.heading', { count: invitees.length })}</Txt>
      <Txt color="supporting">{t('groupInvites.text', { date: formatDate(groupImport.dueAt) })}</Txt>
    </Down>
  );

  const footer = (
    <>
      <Notice text={errorCount > 0 && t('groupInvites.failed', { count: errorCount })} />
      {unsentIds.length > 0 ? (
        <Button
          icon="send"
          title={t('groupInvites.sendAll', { count: unsentIds.length })}
          busy={send.busy}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button
          icon="git-network"
          title={t('gedcom.seeTree')}
          onPress={() => navigateToTree(navigation, {})}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title={t('groupInvites.title')}
      intro={intro}
      footer={footer}
      data={invitees}
      keyExtractor={getInviteId}
      renderItem={({ item }) => (
        <InviteRow invitee={item} error={errorsByInviteId[item.inviteId]} send={send} />
      )}
    >
      {isConfirming && (
        <ConfirmSheet
          look="main"
          title={t('groupInvites.confirmTitle', { count: unsentIds.length })}
          text={t('groupInvites.confirmText')}
          confirm={t('groupInvites.confirm')}
          onConfirm={handleSendAll}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ListScreen>
  );
}

export default function GroupInvites({ route }) {
  const feed = useGroupImport(route.params.importId);
  if (feed.doc) return <InviteList groupImport={feed.doc} />;
  return (
    <Screen title={t('groupInvites.title')}>
      <FeedState feed={feed} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, paddingVertical: 10, paddingRight: 20 },
  sendButton: { marginRight: 10 },
});
