import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import * as z from 'zod';
import { inviteCodeField } from '@porchlight/core/family';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { useMe } from '../../hooks/useFamily';
import useSchemaForm from '../../hooks/useSchemaForm';
import { useHeldInvite } from '../../hooks/useSession';
import { t } from '../../i18n';
import { holdInvite } from '../../store/entry';
import { useTextScale } from '../../theme';
import Invitation from './Invitation';

const schema = z.object({ code: inviteCodeField });

function InviteSteps({ linkedCode = '' }) {
  const dispatch = useDispatch();
  const invite = useHeldInvite();
  const codeSize = 28 / useTextScale();
  const form = useSchemaForm(schema, { code: '' }, ({ code }) => dispatch(holdInvite(code)));

  const followLink = useEffectEvent((code) => {
    form.setValue('code', code);
    form.submit();
  });
  useEffect(() => {
    if (linkedCode) followLink(linkedCode);
  }, [linkedCode]);

  if (invite) return <Invitation invite={invite} />;
  return (
    <>
      <Txt color="supporting">{t('join.text')}</Txt>
      <FormField
        form={form}
        name="code"
        label={t('join.code')}
        placeholder={t('join.codeShape')}
        size={codeSize}
        autoCapitalize="characters"
        autoCorrect={false}
        style={styles.code}
      />
      <Notice text={form.error} />
      <Button title={t('join.find')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

export default function Join({ route }) {
  const me = useMe();
  return (
    <Screen glow title={t('begin.join')}>
      {me ? (
        <EmptyState icon="home" title={t('join.already')} text={t('refusal.alreadyInFamily')} />
      ) : (
        <InviteSteps linkedCode={route.params?.code} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontWeight: '800', letterSpacing: 6, textAlign: 'center' },
});
