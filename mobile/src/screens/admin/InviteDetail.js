import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import * as z from 'zod';
import { addressField } from '@porchlight/core/signIn';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyState from '../../components/EmptyState';
import FeedState from '../../components/FeedState';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useInvite } from '../../hooks/useAdmin';
import useNow from '../../hooks/useNow';
import useSchemaForm from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { deliverInvite, revokeInvite } from '../../store/admin';
import { ADDRESS_KEYS } from '../entry/AddressForm';
import InviteCodeCard from './InviteCodeCard';
import { formatInviteTitle } from './inviteText';

const addressSchema = z.object({ address: addressField });

function DeliveryForm({ inviteId }) {
  const dispatch = useDispatch();
  const [recipient, setRecipient] = useState(null);
  const form = useSchemaForm(addressSchema, { address: '' }, async ({ address }) => {
    setRecipient(null);
    const result = await dispatch(deliverInvite(inviteId, address));
    setRecipient(result.address);
  });
  return (
    <>
      <FormField
        {...ADDRESS_KEYS}
        form={form}
        name="address"
        icon="at"
        autoComplete="off"
        label={t('inviteDetail.address')}
        hint={t('inviteDetail.addressHint')}
      />
      <Notice text={form.error} />
      {recipient && <Notice tone="success" text={t('inviteDetail.sent', { address: recipient })} />}
      <Button
        look="outline"
        icon="send"
        title={t('inviteDetail.send')}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}

function RevokeInviteRow({ inviteId }) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          danger
          icon="close-circle"
          title={t('inviteDetail.revoke')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('inviteDetail.revokeTitle')}
          text={t('inviteDetail.revokeText')}
          confirm={t('inviteDetail.revokeConfirm')}
          onConfirm={() => dispatch(revokeInvite(inviteId))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ClosedInvite({ status }) {
  const navigation = useNavigation();
  const isUsed = status === 'used';
  return (
    <EmptyState
      icon={isUsed ? 'checkmark-circle' : 'close-circle'}
      color={isUsed ? 'positive' : 'amber'}
      title={t('inviteDetail.closed', { context: status })}
      text={t('inviteDetail.closedText', { context: status })}
      action={{ title: t('inviteDetail.seeMembers'), onPress: () => navigation.popTo('Members') }}
    />
  );
}

function InviteContent({ invite }) {
  const isExpired = invite.expiresAt <= useNow();
  if (invite.status !== 'open') return <ClosedInvite status={invite.status} />;
  if (isExpired) return <ClosedInvite status="expired" />;
  return (
    <>
      <InviteCodeCard invite={invite} />
      <DeliveryForm inviteId={invite.id} />
      <RevokeInviteRow inviteId={invite.id} />
    </>
  );
}

export default function InviteDetail({ route }) {
  const feed = useInvite(route.params.inviteId);
  const invite = feed.doc;
  return (
    <Screen title={invite ? formatInviteTitle(invite) : t('inviteDetail.title')}>
      {invite ? <InviteContent invite={invite} /> : <FeedState feed={feed} />}
    </Screen>
  );
}
