import { useDispatch } from 'react-redux';
import * as z from 'zod';
import { CODE_MINUTES, PASSWORD_MIN, codeField, passwordField } from '@porchlight/core/signIn';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import useSchemaForm from '../../hooks/useSchemaForm';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { sendCode, signInWithCode } from '../../store/entry';
import CodeBoxes from './CodeBoxes';
import SecretField from './SecretField';
import StepTitle from './StepTitle';

/** Signs in with the code that was sent to `address`, and `withPassword` sets a new password too. */
export default function CodeForm({ address, withPassword, onSignedIn, onChangeAddress }) {
  const dispatch = useDispatch();
  const resend = useThunk(() => sendCode(address), { done: t('signIn.resent') });
  const schema = z.object({ code: codeField, ...(withPassword && { newPassword: passwordField }) });
  const form = useSchemaForm(schema, { code: '', newPassword: '' }, (values) =>
    dispatch(signInWithCode({ address, ...values })).then(onSignedIn),
  );
  return (
    <>
      <StepTitle
        title={t('signIn.codeTitle')}
        text={t('signIn.codeText', { address, minutes: CODE_MINUTES })}
      />
      <FormField form={form} name="code" as={CodeBoxes} label={t('signIn.code')} />
      {withPassword && (
        <SecretField
          form={form}
          name="newPassword"
          label={t('signIn.newPassword')}
          hint={t('refusal.passwordTooShort', { limit: PASSWORD_MIN })}
          autoComplete="new-password"
        />
      )}
      <Notice text={form.error} />
      <Button title={t('common.continue')} busy={form.busy} onPress={form.submit} />
      <Button look="quiet" title={t('signIn.resend')} busy={resend.busy} onPress={resend.run} />
      {onChangeAddress && <Button look="quiet" title={t('signIn.otherAddress')} onPress={onChangeAddress} />}
    </>
  );
}
