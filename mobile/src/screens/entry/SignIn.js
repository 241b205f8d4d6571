import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FrostedCard from '../../components/FrostedCard';
import { useGoBack } from '../../components/Header';
import IconButton from '../../components/IconButton';
import { Down } from '../../components/Layout';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { useHeldInvite, useUid } from '../../hooks/useSession';
import { t } from '../../i18n';
import AddressForm from './AddressForm';
import CodeForm from './CodeForm';
import DoorNotice from './DoorNotice';
import PasswordForm from './PasswordForm';
import PorchArt from './PorchArt';

function Steps() {
  const [{ way, address }, setStep] = useState({ way: 'code' });
  const turnTo = (next) => () => setStep({ way: next });
  const resetting = way === 'reset';

  if (way === 'password') return <PasswordForm onUseCode={turnTo('code')} onForgot={turnTo('reset')} />;
  if (address) return <CodeForm address={address} withPassword={resetting} onChangeAddress={turnTo(way)} />;
  return (
    <AddressForm
      resetting={resetting}
      onSent={(sentTo) => setStep({ way, address: sentTo })}
      onUsePassword={turnTo('password')}
    />
  );
}

export default function SignIn() {
  const invite = useHeldInvite();
  const entering = Boolean(useUid());
  const top = useSafeAreaInsets().top + 8;
  return (
    <Screen glow header={null}>
      <PorchArt share={0.32}>
        <IconButton
          icon="arrow-back"
          color="onFill"
          fill="scrim"
          label={t('common.back')}
          onPress={useGoBack()}
          style={[styles.back, { top }]}
        />
      </PorchArt>
      <DoorNotice />
      <Notice tone="info" icon="key" text={invite && t('signIn.toJoin', { family: invite.familyName })} />
      <FrostedCard style={styles.card}>
        <Down gap={16}>{entering ? <Skeleton rows={2} /> : <Steps />}</Down>
      </FrostedCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { position: 'absolute', left: 12 },
  card: { borderRadius: 24, padding: 20 },
});
