import { StyleSheet } from 'react-native';
import { Down } from '../../components/Layout';
import MemberAvatar from '../../components/MemberAvatar';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { useMe } from '../../hooks/useFamily';
import { useAccount } from '../../hooks/useSession';
import { t } from '../../i18n';
import AccountRows from '../account/AccountRows';
import LinkRow from './LinkRow';
import SignOutRows from './SignOutRows';
import SubscriptionRow from './SubscriptionRow';

function AccountSummary() {
  const me = useMe();
  const address = useAccount()?.address;
  return (
    <Down center gap={2}>
      <MemberAvatar ring memberId={me.id} size={90} />
      <Txt kind="heading" center style={[styles.text, styles.name]}>
        {me.displayName}
      </Txt>
      <Txt kind="caption" center style={styles.text}>
        {address}
      </Txt>
    </Down>
  );
}

export default function Settings() {
  return (
    <Screen title={t('settings.title')}>
      <AccountSummary />
      <RowGroup label={t('settings.account')}>
        <LinkRow routeName="Profile" icon="person" title={t('profile.title')} />
        <LinkRow routeName="Password" icon="key" color="link" title={t('password.title')} />
        <SubscriptionRow />
      </RowGroup>
      <RowGroup label={t('settings.preferences')}>
        <LinkRow
          routeName="Appearance"
          icon="color-palette"
          title={t('appearance.title')}
          detail={t('appearance.summary')}
        />
        <LinkRow
          routeName="NotificationSettings"
          icon="notifications"
          color="pink"
          title={t('settings.notifications')}
        />
        <LinkRow routeName="DigestSettings" icon="newspaper" color="aqua" title={t('settings.digests')} />
      </RowGroup>
      <RowGroup label={t('settings.safety')}>
        <LinkRow
          routeName="Privacy"
          icon="eye"
          color="positive"
          title={t('privacySettings.title')}
          detail={t('privacySettings.summary')}
        />
        <LinkRow routeName="BlockedMembers" icon="ban" color="amber" title={t('settings.blocked')} />
      </RowGroup>
      <RowGroup label={t('settings.about')}>
        <LinkRow routeName="Help" icon="help-buoy" color="aqua" title={t('settings.help')} />
        <LinkRow routeName="Terms" icon="document-text" color="link" title={t('settings.terms')} />
        <LinkRow routeName="PrivacyPolicy" icon="shield-checkmark" title={t('settings.privacyPolicy')} />
      </RowGroup>
      <SignOutRows />
      <AccountRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch' },
  name: { marginTop: 8 },
});
