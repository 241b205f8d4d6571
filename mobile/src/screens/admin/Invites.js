import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import FeedList from '../../components/FeedList';
import IconTile from '../../components/IconTile';
import { Down } from '../../components/Layout';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { useIsAdmin, useOpenInvites } from '../../hooks/useAdmin';
import { t } from '../../i18n';
import InviteForm from './InviteForm';
import { formatInviteStatus, formatInviteTitle } from './inviteText';

function InviteRow({ invite }) {
  const navigation = useNavigation();
  return (
    <Row
      leading={
        <IconTile icon={invite.shared ? 'link' : 'mail'} color={invite.shared ? 'aqua' : 'amber'} size={44} />
      }
      title={formatInviteTitle(invite)}
      detail={formatInviteStatus(invite)}
      onPress={() => navigation.navigate('Invite', { inviteId: invite.id })}
    />
  );
}

const renderInvite = ({ item }) => <InviteRow invite={item} />;

function InviteList({ personId, inviteeName }) {
  const navigation = useNavigation();
  const [lastInviteId, setLastInviteId] = useState(null);
  const feed = useOpenInvites();

  function openCreatedInvite(inviteId) {
    setLastInviteId(inviteId);
    // A form that is bound to one tree person must not be reused for someone else.
    if (personId) navigation.replace('Invite', { inviteId });
    else navigation.navigate('Invite', { inviteId });
  }

  const header = (
    <Down gap={24} style={styles.header}>
      <InviteForm
        key={lastInviteId}
        personId={personId}
        inviteeName={inviteeName}
        onCreated={openCreatedInvite}
      />
      <Txt kind="label" role="heading" aria-level={2}>
        {t('invites.open')}
      </Txt>
    </Down>
  );
  const emptyState = (
    <Txt color="supporting" style={styles.empty}>
      {t('invites.none')}
    </Txt>
  );
  return <FeedList feed={feed} renderItem={renderInvite} ListHeaderComponent={header} empty={emptyState} />;
}

export default function Invites({ route }) {
  const isAdmin = useIsAdmin();
  return (
    <Screen title={t('invites.title')} scroll={false}>
      {isAdmin ? (
        <InviteList personId={route.params?.personId} inviteeName={route.params?.inviteeName} />
      ) : (
        <EmptyState icon="mail" title={t('invites.adminOnly')} text={t('invites.adminOnlyText')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: 16, paddingBottom: 8 },
  empty: { paddingHorizontal: 16 },
});
