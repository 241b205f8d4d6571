import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import ConfirmSheet from '../../components/ConfirmSheet';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import useBlockedIds from '../../hooks/useBlockedIds';
import { nameOf, useMe, useMember } from '../../hooks/useFamily';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { setMemberBlocked } from '../../store/help';

/** A RowGroup with the block and report actions for `memberId`. Renders nothing for the signed-in member. */
export default function MemberSafetyRows({ memberId }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const me = useMe();
  const name = nameOf(useMember(memberId));
  const isBlocked = useBlockedIds().includes(memberId);
  const [isConfirming, setIsConfirming] = useState(false);
  const unblockTask = useThunk(() => setMemberBlocked(memberId, false));
  if (memberId === me.id) return null;

  return (
    <>
      <RowGroup>
        {isBlocked ? (
          <Row icon="lock-open" title={t('block.unblockMember', { name })} onPress={unblockTask.run} />
        ) : (
          <Row
            danger
            icon="ban"
            title={t('block.blockMember', { name })}
            onPress={() => setIsConfirming(true)}
          />
        )}
        <Row
          danger
          icon="flag"
          title={t('report.reportMember', { name })}
          onPress={() => navigation.navigate('Report', { targetPath: `members/${memberId}` })}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('block.confirmTitle', { name })}
          text={t('block.effect')}
          confirm={t('block.confirm')}
          onConfirm={() => dispatch(setMemberBlocked(memberId, true))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
