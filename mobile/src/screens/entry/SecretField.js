import { useState } from 'react';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import { t } from '../../i18n';

export default function SecretField(props) {
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? 'eye-off' : 'eye'}
      fill={null}
      color="supporting"
      label={shown ? t('signIn.hide') : t('signIn.show')}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <FormField
      icon="lock-closed"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}
