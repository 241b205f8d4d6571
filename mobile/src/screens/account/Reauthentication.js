import { useState } from 'react';
import { useDispatch } from 'react-redux';
import * as z from 'zod';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useSchemaForm from '../../hooks/useSchemaForm';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { sendCode, signInWithPassword } from '../../store/entry';
import CodeForm from '../entry/CodeForm';
import SecretField from '../entry/SecretField';
import Introduction from './Introduction';

const passwordSchema = z.object({ password: z.string().min(1, 'required') });

function CurrentPasswordForm({ email, onSignedIn }) {
  const dispatch = useDispatch();
  const form = useSchemaForm(passwordSchema, { password: '' }, async ({ password }) => {
    await dispatch(signInWithPassword({ email, password }));
    onSignedIn();
  });
  return (
    <>
      <SecretField form={form} name="password" label={t('signIn.password')} autoComplete="current-password" />
      <Notice text={form.error} />
      <Button title={t('signIn.submit')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

/** Signs in to the current account again. `address` is not editable, so the account cannot change. */
export default function Reauthentication({ address, onSignedIn }) {
  const [step, setStep] = useState('requestCode');
  const codeRequest = useThunk(sendCode, { inline: true });

  async function requestCode() {
    if (await codeRequest.run(address)) setStep('enterCode');
  }

  if (step === 'enterCode') return <CodeForm address={address} onSignedIn={onSignedIn} />;
  return (
    <>
      <Introduction
        icon="lock-closed"
        title={t('deletion.verifyTitle')}
        text={t('deletion.verifyText', { address })}
      />
      {step === 'enterPassword' ? (
        <>
          <CurrentPasswordForm email={address} onSignedIn={onSignedIn} />
          <Button look="quiet" title={t('signIn.useCode')} onPress={() => setStep('requestCode')} />
        </>
      ) : (
        <>
          <Notice text={codeRequest.error} />
          <Button title={t('signIn.sendCode')} busy={codeRequest.busy} onPress={requestCode} />
          {address.includes('@') && (
            <Button look="quiet" title={t('signIn.usePassword')} onPress={() => setStep('enterPassword')} />
          )}
        </>
      )}
    </>
  );
}
