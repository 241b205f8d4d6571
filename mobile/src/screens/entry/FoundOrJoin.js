import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import { Down } from '../../components/Layout';
import Logo from '../../components/Logo';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { useAccount, useHeldInvite } from '../../hooks/useSession';
import { t } from '../../i18n';
import { PILL, themed, tint } from '../../theme';
import { SignOutSheet } from '../more/SignOutRows';
import DoorNotice from './DoorNotice';
import Invitation from './Invitation';
import StepTitle from './StepTitle';

function Choices({ navigation }) {
  const option = (icon, color, route, title, detail) => (
    <RowGroup>
      <Row
        leading={<IconTile icon={icon} color={color} size={48} />}
        title={title}
        detail={detail}
        onPress={() => navigation.navigate(route)}
        style={{ paddingVertical: 18 }}
      />
    </RowGroup>
  );
  return (
    <>
      <Down center>
        <Logo size={64} />
        <StepTitle center title={t('begin.title')} text={t('begin.text')} />
      </Down>
      <DoorNotice />
      {option('key', 'amber', 'Join', t('begin.join'), t('begin.joinText'))}
      {option('home', 'violet', 'Found', t('begin.found'), t('begin.foundText'))}
      {option(
        'chatbubbles',
        'positive',
        'StartFromGroup',
        t('imports.StartFromGroup'),
        t('imports.startFromGroupHint'),
      )}
    </>
  );
}

export default function FoundOrJoin({ navigation }) {
  const styles = useStyles();
  const invite = useHeldInvite();
  const account = useAccount();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen glow header={null}>
      <View style={[styles.disc, styles.upper]} />
      <View style={[styles.disc, styles.lower]} />
      <Down gap={16} style={styles.middle}>
        {invite ? <Invitation invite={invite} /> : <Choices navigation={navigation} />}
      </Down>
      <Down center gap={0}>
        <Txt kind="caption" center>
          {t('begin.signedInAs', { address: account?.address })}
        </Txt>
        <Button look="quiet" title={t('common.signOut')} onPress={() => setIsSignOutOpen(true)} />
        <Button
          look="quiet"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Down>
      {isSignOutOpen && <SignOutSheet scope="device" onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  middle: { flexGrow: 1, justifyContent: 'center', paddingTop: 56 },
  disc: { position: 'absolute', borderRadius: PILL },
  upper: { width: 300, height: 300, top: -60, left: -80, backgroundColor: tint(colors.fill, 0.12) },
  lower: { width: 250, height: 250, bottom: 110, right: 0, backgroundColor: tint(colors.link, 0.07) },
}));
