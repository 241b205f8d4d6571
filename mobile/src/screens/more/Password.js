import { useState } from 'react';
import { useDispatch } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import { useGoBack } from '../../components/Header';
import Screen from '../../components/Screen';
import { useMe } from '../../hooks/useFamily';
import useRuntime from '../../hooks/useRuntime';
import { useAccount } from '../../hooks/useSession';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { sendCode } from '../../store/entry';
import { showToast } from '../../store/slices/toasts';
import { logFailure } from '../../utils/log';
import CodeForm from '../entry/CodeForm';

/** Setting a password requires an emailed code, so that an unlocked device is not enough to take over an account. */
function PasswordSteps({ address }) {
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const { notifier } = useRuntime();
  const { familyId } = useMe();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const codeRequest = useThunk(sendCode);

  async function requestCode() {
    setIsCodeSent(await codeRequest.run(address));
  }

  function handlePasswordSaved() {
    // The server has unregistered every device of the account, including this one.
    notifier.register({ familyId, prompt: false }).catch(logFailure('Registering for push'));
    dispatch(showToast(t('password.saved')));
    goBack();
  }

  if (isCodeSent) return <CodeForm withPassword address={address} onSignedIn={handlePasswordSaved} />;
  return (
    <EmptyState
      icon="key"
      color="link"
      title={t('signIn.resetTitle')}
      text={t('password.intro', { address })}
      action={{ title: t('signIn.sendCode'), busy: codeRequest.busy, onPress: requestCode }}
    />
  );
}

export default function Password() {
  const address = useAccount()?.address ?? '';
  return (
    <Screen title={t('password.title')}>
      {address.includes('@') ? (
        <PasswordSteps address={address} />
      ) : (
        <EmptyState
          icon="chatbubble-ellipses"
          title={t('password.notNeeded')}
          text={t('refusal.passwordNeedsEmail')}
        />
      )}
    </Screen>
  );
}
