import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useMe } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { formatStorageSize } from '../../utils/format';

/** Lists `benefits`: an entry of `TIERS`, or a member's entitlements. */
export default function BenefitList({ label, benefits }) {
  const aiScope = useMe().householdId ? t('benefit.forHousehold') : t('benefit.forSelf');
  const size = formatStorageSize(benefits.storageBytes);
  return (
    <RowGroup label={label}>
      <Row icon="cloud" color="link" title={t('benefit.storage', { size })} detail={t('benefit.forFamily')} />
      <Row
        icon="videocam"
        color="positive"
        title={t('benefit.calls', { count: benefits.callSize })}
        detail={t('benefit.forFamily')}
      />
      {benefits.ai && <Row icon="sparkles" color="pink" title={t('benefit.ai')} detail={aiScope} />}
      {benefits.voice && <Row icon="mic" color="amber" title={t('benefit.voice')} detail={aiScope} />}
    </RowGroup>
  );
}
