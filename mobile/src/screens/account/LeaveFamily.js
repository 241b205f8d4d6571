import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import useMembershipExit from '../../hooks/useMembershipExit';
import { useUnsent } from '../../hooks/useOutbox';
import { t } from '../../i18n';
import { leaveFamily } from '../../store/account';
import DownloadFirstButton from './DownloadFirstButton';
import { LastMemberNotice, PayerNotice } from './ExitNotices';
import Introduction from './Introduction';
import MembershipExitGuard from './MembershipExitGuard';

function LeaveSheet({ onClose }) {
  const dispatch = useDispatch();
  const { familyName, isLastMember } = useMembershipExit();
  const unsentCount = useUnsent().length;
  return (
    <ConfirmSheet
      title={t('leave.confirmTitle', { family: familyName })}
      text={isLastMember ? t('account.lastMember', { family: familyName }) : t('leave.confirmText')}
      confirm={isLastMember ? t('leave.confirmWithFamily') : t('leave.confirm')}
      onConfirm={() => dispatch(leaveFamily({ isFamilyDeletionConfirmed: isLastMember }))}
      onClose={onClose}
    >
      {unsentCount > 0 && <Notice tone="warning" text={t('leave.unsent', { count: unsentCount })} />}
    </ConfirmSheet>
  );
}

export default function LeaveFamily() {
  const { familyName, isLastMember } = useMembershipExit();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen title={t('leave.title')}>
      <MembershipExitGuard>
        <Introduction
          icon="exit"
          color="amber"
          title={t('leave.heading', { family: familyName })}
          text={t('leave.text')}
        />
        <LastMemberNotice />
        <PayerNotice text={t('leave.payer')} />
        {!isLastMember && (
          <RowGroup label={t('leave.effects')}>
            <Row icon="eye-off" color="amber" title={t('leave.access')} detail={t('leave.accessDetail')} />
            <Row
              icon="images"
              color="positive"
              title={t('leave.content')}
              detail={t('leave.contentDetail')}
            />
            <Row
              icon="location"
              color="link"
              title={t('leave.location')}
              detail={t('leave.locationDetail')}
            />
          </RowGroup>
        )}
        <DownloadFirstButton />
        <Button look="danger" title={t('leave.title')} onPress={() => setIsConfirming(true)} />
        {isConfirming && <LeaveSheet onClose={() => setIsConfirming(false)} />}
      </MembershipExitGuard>
    </Screen>
  );
}
