import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { can, isAdmin } from '@porchlight/core/permissions';
import { canDeletePerson, canUnlinkMember, isClaimable } from '@porchlight/core/tree/access';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { useGoBack } from '../../../components/Header';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useMe } from '../../../hooks/useFamily';
import useTreeEdit from '../../../hooks/useTreeEdit';
import { t } from '../../../i18n';
import { showToast } from '../../../store/slices/toasts';
import { claimPerson, unlinkMember } from '../../../store/tree';
import { formatPersonName } from '../../../utils/persons';
import { listLinkedRelatives } from './relativeGroups';

export default function PersonManagement({ person, tree }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const me = useMe();
  const saveEdit = useTreeEdit();
  const [dialogName, setDialogName] = useState(null);
  const personId = person.id;
  const name = formatPersonName(person);
  const linkedRelatives = listLinkedRelatives(tree, personId);
  const isOwnRelative = linkedRelatives.some((relative) => relative.person.memberId === me.id);

  async function requestClaim() {
    const { status } = await dispatch(claimPerson(personId));
    dispatch(showToast(t(`claim.result.${status}`)));
  }

  async function deletePerson() {
    await saveEdit('tree.deletePerson', { personId }, t('tree.edit.deleted', { name }));
    goBack();
  }

  const dialogs = {
    claim: { look: 'main', onConfirm: requestClaim },
    unlinkMember: { onConfirm: () => dispatch(unlinkMember(personId)) },
    delete: { onConfirm: deletePerson },
  };

  const rows = [
    can(me, 'editTree') &&
      linkedRelatives.length > 0 && {
        icon: 'link',
        color: 'link',
        title: t('person.links.title'),
        onPress: () => navigation.navigate('PersonLinks', { personId }),
      },
    isClaimable(person) &&
      isAdmin(me) && {
        icon: 'mail',
        color: 'amber',
        title: t('person.invite'),
        onPress: () => navigation.navigate('Invites', { personId, inviteeName: name }),
      },
    isClaimable(person) &&
      !isOwnRelative && {
        icon: 'hand-left',
        color: 'positive',
        title: t('person.claim.action'),
        onPress: () => setDialogName('claim'),
      },
    canUnlinkMember(me, person) && {
      icon: 'unlink',
      danger: true,
      title: t('person.unlinkMember.action'),
      onPress: () => setDialogName('unlinkMember'),
    },
    canDeletePerson(me, person) && {
      icon: 'trash',
      danger: true,
      title: t('person.delete.action'),
      onPress: () => setDialogName('delete'),
    },
  ].filter(Boolean);

  return (
    <>
      {rows.length > 0 && (
        <RowGroup>
          {rows.map((row) => (
            <Row key={row.title} {...row} />
          ))}
        </RowGroup>
      )}
      {dialogName && (
        <ConfirmSheet
          title={t(`person.${dialogName}.title`, { name })}
          text={t(`person.${dialogName}.text`, { name, context: me.role })}
          confirm={t(`person.${dialogName}.confirm`)}
          onClose={() => setDialogName(null)}
          {...dialogs[dialogName]}
        />
      )}
    </>
  );
}
