import { isAdmin } from '@porchlight/core/permissions';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { useMe, useMembers } from '../../hooks/useFamily';
import { t } from '../../i18n';
import AskConsentRow from '../ask/AskConsentRow';
import LinkRow from './LinkRow';

const joinNames = (members) => members.map((member) => member.displayName).join(', ');

export default function Privacy({ navigation }) {
  const me = useMe();
  const members = useMembers();
  const admins = members.filter(isAdmin);
  const householdMembers = members.filter(
    (member) => me.householdId !== null && member.householdId === me.householdId && member.id !== me.id,
  );
  const householdDetail =
    householdMembers.length > 0
      ? t('privacySettings.householdText', { names: joinNames(householdMembers) })
      : t('privacySettings.householdEmptyText');

  return (
    <Screen title={t('privacySettings.title')}>
      <Txt color="supporting">{t('privacySettings.intro')}</Txt>
      <RowGroup label={t('privacySettings.summary')}>
        <LinkRow
          routeName="Members"
          icon="people"
          title={t('privacySettings.family')}
          detail={t('privacySettings.familyText')}
        />
        <LinkRow
          routeName="Households"
          icon="home"
          color="positive"
          title={t('privacySettings.household')}
          detail={householdDetail}
        />
        <Row
          icon="chatbubbles"
          color="aqua"
          title={t('privacySettings.chats')}
          detail={t('privacySettings.chatsText')}
        />
        <Row
          icon="lock-closed"
          color="link"
          title={t('privacySettings.self')}
          detail={t('privacySettings.selfText')}
        />
      </RowGroup>
      <RowGroup label={t('privacySettings.choices')}>
        <LinkRow
          routeName="Location"
          icon="location"
          color="positive"
          title={t('privacySettings.location')}
          detail={t('privacySettings.locationText')}
        />
        <LinkRow
          routeName="DigestSettings"
          icon="sparkles"
          color="pink"
          title={t('privacySettings.ai')}
          detail={t('privacySettings.aiText')}
        />
        <AskConsentRow />
        <LinkRow
          routeName="Stories"
          icon="book"
          color="aqua"
          title={t('stories.privacy')}
          detail={t('stories.privacyText')}
        />
        <LinkRow routeName="BlockedMembers" icon="ban" color="amber" title={t('settings.blocked')} />
      </RowGroup>
      <RowGroup label={t('privacySettings.admins')}>
        <LinkRow
          routeName="AdminLog"
          icon="shield-checkmark"
          color="amber"
          title={joinNames(admins) || '…'}
          detail={t('privacySettings.adminsText')}
        />
        <Row
          icon="options"
          title={t('permissions.ownTitle')}
          onPress={() => navigation.navigate('Member', { memberId: me.id })}
        />
      </RowGroup>
    </Screen>
  );
}
