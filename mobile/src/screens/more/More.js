import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useIsAdmin } from '../../hooks/useAdmin';
import { useMe } from '../../hooks/useFamily';
import { t } from '../../i18n';
import FamilyCard from '../admin/FamilyCard';
import HouseholdRequests from '../admin/HouseholdRequests';
import LinkRow from './LinkRow';
import Shortcuts from './Shortcuts';
import SubscriptionRow from './SubscriptionRow';

export default function More() {
  const { householdId } = useMe();
  const isAdmin = useIsAdmin();
  return (
    <Screen title={t('tab.More')}>
      <HouseholdRequests filter={(request) => request.householdId === householdId} />
      <FamilyCard>
        <Shortcuts />
      </FamilyCard>
      <RowGroup label={t('ask.moreSection')}>
        <LinkRow routeName="Ask" icon="sparkles" title={t('ask.open')} />
        <LinkRow
          routeName="Stories"
          icon="book"
          color="pink"
          title={t('stories.title')}
          value={t('story.beta')}
        />
      </RowGroup>
      <RowGroup label={t('more.you')}>
        <LinkRow routeName="Settings" icon="settings" title={t('settings.title')} />
        <SubscriptionRow />
        <LinkRow routeName="Help" icon="help-buoy" color="aqua" title={t('settings.help')} />
      </RowGroup>
      <RowGroup label={t('more.family')}>
        {isAdmin && <LinkRow routeName="Invites" icon="person-add" color="pink" title={t('invites.title')} />}
        <LinkRow routeName="Imports" icon="swap-vertical" color="aqua" title={t('imports.title')} />
        <LinkRow routeName="Households" icon="home" color="positive" title={t('households.title')} />
        {isAdmin && <LinkRow routeName="Reports" icon="flag" color="amber" title={t('more.reports')} />}
        <LinkRow routeName="AdminLog" icon="receipt" color="link" title={t('adminLog.title')} />
      </RowGroup>
    </Screen>
  );
}
