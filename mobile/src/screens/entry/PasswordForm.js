import { useDispatch } from 'react-redux';
import * as z from 'zod';
import { emailField } from '@porchlight/core/signIn';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import useSchemaForm from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { signInWithPassword } from '../../store/entry';
import { ADDRESS_KEYS } from './AddressForm';
import SecretField from './SecretField';
import StepTitle from './StepTitle';

const schema = z.object({ email: emailField, password: z.string().min(1, 'required') });

export default function PasswordForm({ onUseCode, onForgot }) {
  const dispatch = useDispatch();
  const form = useSchemaForm(schema, { email: '', password: '' }, (values) =>
    dispatch(signInWithPassword(values)),
  );
  return (
    <>
      <StepTitle title={t('signIn.passwordTitle')} text={t('signIn.passwordText')} />
      <FormField form={form} name="email" icon="at" label={t('signIn.email')} {...ADDRESS_KEYS} />
      <SecretField form={form} name="password" label={t('signIn.password')} autoComplete="current-password" />
      <Notice text={form.error} />
      <Button title={t('signIn.submit')} busy={form.busy} onPress={form.submit} />
      <Button look="quiet" title={t('signIn.forgot')} onPress={onForgot} />
      <Button look="quiet" title={t('signIn.useCode')} onPress={onUseCode} />
    </>
  );
}
