import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useGoBack } from '../../components/Header';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { useMe } from '../../hooks/useFamily';
import useMembershipExit from '../../hooks/useMembershipExit';
import useRuntime from '../../hooks/useRuntime';
import { useAccount, useDoorNotice } from '../../hooks/useSession';
import useTask from '../../hooks/useTask';
import { t } from '../../i18n';
import { deleteAccount } from '../../store/account';
import { sessionChanged } from '../../store/slices/session';
import DeletionSummary from './DeletionSummary';
import DownloadFirstButton from './DownloadFirstButton';
import { LastMemberNotice } from './ExitNotices';
import Introduction from './Introduction';
import MembershipExitGuard from './MembershipExitGuard';
import Reauthentication from './Reauthentication';

function FinalConfirmation({ address, onSignInExpired }) {
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const { isLastMember } = useMembershipExit();
  const deletion = useTask(async () => {
    try {
      await dispatch(deleteAccount({ isFamilyDeletionConfirmed: isLastMember }));
    } catch (error) {
      if (error.reason === 'recentSignInRequired') onSignInExpired();
      throw error;
    }
  });
  return (
    <>
      <Introduction
        icon="warning"
        color="negative"
        title={t('deletion.confirmTitle')}
        text={t('deletion.confirmText', { address })}
      />
      <LastMemberNotice />
      <Button
        look="danger"
        title={isLastMember ? t('deletion.confirmWithFamily') : t('deletion.confirm')}
        busy={deletion.busy}
        onPress={deletion.run}
      />
      <Button look="outline" title={t('deletion.keep')} disabled={deletion.busy} onPress={goBack} />
    </>
  );
}

function DeletionSteps({ address }) {
  const me = useMe();
  const [step, setStep] = useState('summary');

  if (step === 'reauthenticate')
    return <Reauthentication address={address} onSignedIn={() => setStep('confirm')} />;
  if (step === 'confirm')
    return <FinalConfirmation address={address} onSignInExpired={() => setStep('reauthenticate')} />;
  return (
    <>
      <DeletionSummary />
      {me && <DownloadFirstButton />}
      <Button look="danger" title={t('deletion.continue')} onPress={() => setStep('reauthenticate')} />
    </>
  );
}

function SignedOutContent({ navigation }) {
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const { operatorContact } = useRuntime().settings;
  const isDeleted = useDoorNotice() === 'accountDeleted';

  function handleDone() {
    goBack();
    dispatch(sessionChanged({ notice: null }));
  }

  if (isDeleted) {
    const action = { title: t('common.done'), onPress: handleDone };
    return (
      <EmptyState
        icon="checkmark"
        color="positive"
        title={t('deletion.doneTitle')}
        text={t('deletion.doneText')}
        action={action}
      />
    );
  }
  return (
    <>
      <DeletionSummary />
      <Button title={t('deletion.signIn')} onPress={() => navigation.navigate('SignIn')} />
      {Boolean(operatorContact) && (
        <Txt kind="caption" center>
          {t('deletion.contact', { contact: operatorContact })}
        </Txt>
      )}
    </>
  );
}

/** Also the public deletion page that app stores link to, so it renders at every session stage. */
export default function DeleteAccount({ navigation }) {
  const account = useAccount();
  return (
    <Screen title={t('deletion.title')}>
      {account ? (
        <MembershipExitGuard>
          <DeletionSteps address={account.address} />
        </MembershipExitGuard>
      ) : (
        <SignedOutContent navigation={navigation} />
      )}
    </Screen>
  );
}
