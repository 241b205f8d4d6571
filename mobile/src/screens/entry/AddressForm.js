import { useDispatch } from 'react-redux';
import * as z from 'zod';
import { addressField, emailField } from '@porchlight/core/signIn';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import useSchemaForm from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { sendCode } from '../../store/entry';
import StepTitle from './StepTitle';

export const ADDRESS_KEYS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'username',
};

export default function AddressForm({ resetting, onSent, onUsePassword }) {
  const dispatch = useDispatch();
  const schema = z.object({ address: resetting ? emailField : addressField });
  const form = useSchemaForm(schema, { address: '' }, async ({ address }) =>
    onSent((await dispatch(sendCode(address))).address),
  );
  return (
    <>
      <StepTitle
        title={resetting ? t('signIn.resetTitle') : t('signIn.title')}
        text={resetting ? t('signIn.resetText') : t('signIn.text')}
      />
      <FormField
        form={form}
        name="address"
        icon="at"
        label={resetting ? t('signIn.email') : t('signIn.address')}
        {...ADDRESS_KEYS}
      />
      <Notice text={form.error} />
      <Button title={t('signIn.sendCode')} busy={form.busy} onPress={form.submit} />
      <Button look="quiet" title={t('signIn.usePassword')} onPress={onUsePassword} />
    </>
  );
}
