import { DEFAULT_DIGEST_SETTINGS, DIGEST_FREQUENCIES, DIGEST_HOUR } from '@porchlight/core/digest';
import ChoiceRow from '../../components/ChoiceRow';
import FeedState from '../../components/FeedState';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/SwitchRow';
import UpgradeNotice from '../../components/UpgradeNotice';
import { useEntitlements } from '../../hooks/useFamily';
import useMemberSettings from '../../hooks/useMemberSettings';
import { useAccount } from '../../hooks/useSession';
import { t } from '../../i18n';
import { clockTime } from '../../utils/dates';

const FREQUENCY_ICONS = {
  daily: { icon: 'sunny', color: 'amber' },
  weekly: { icon: 'calendar', color: 'violet' },
};

function DigestSettingsForm({ settings, onChange }) {
  const { address } = useAccount() ?? {};
  const hasAiPlan = useEntitlements().ai;
  const time = clockTime(new Date(2024, 0, 1, DIGEST_HOUR));
  const emailRow = { icon: 'mail', color: 'link', title: t('digestSettings.email') };

  return (
    <>
      <RowGroup label={t('digestSettings.frequency')}>
        {DIGEST_FREQUENCIES.map((frequency) => (
          <ChoiceRow
            key={frequency}
            {...FREQUENCY_ICONS[frequency]}
            title={t(`digestSettings.${frequency}`)}
            detail={t(`digestSettings.${frequency}Text`, { time })}
            checked={settings.digestFrequency === frequency}
            onPress={() => onChange({ digestFrequency: frequency })}
          />
        ))}
      </RowGroup>
      <RowGroup label={t('digestSettings.delivery')}>
        {address?.includes('@') ? (
          <SwitchRow
            {...emailRow}
            detail={address}
            checked={settings.emailEnabled}
            onChange={(emailEnabled) => onChange({ emailEnabled })}
          />
        ) : (
          <Row {...emailRow} detail={t('digestSettings.noEmail')} />
        )}
      </RowGroup>
      <RowGroup label={t('digestSettings.writing')}>
        <SwitchRow
          icon="sparkles"
          color="pink"
          title={t('digestSettings.ai')}
          detail={t('digestSettings.aiText')}
          checked={settings.aiDigestConsent}
          onChange={(aiDigestConsent) => onChange({ aiDigestConsent })}
        />
      </RowGroup>
      {!hasAiPlan && <UpgradeNotice text={t('digestSettings.needsPlan')} />}
      <Notice tone="info" icon="lock-closed" text={t('digestSettings.aiPrivacy')} />
    </>
  );
}

export default function DigestSettings() {
  const { feed, isLoaded, settings, saveSettings } = useMemberSettings('digest', DEFAULT_DIGEST_SETTINGS);
  return (
    <Screen title={t('digestSettings.title')}>
      {isLoaded ? (
        <DigestSettingsForm settings={settings} onChange={saveSettings} />
      ) : (
        <FeedState feed={feed} />
      )}
    </Screen>
  );
}
