import EmptyState from '../../components/EmptyState';
import FeedList from '../../components/FeedList';
import Screen from '../../components/Screen';
import { useReports } from '../../hooks/useHelp';
import useMarkAlertsRead from '../../hooks/useMarkAlertsRead';
import { t } from '../../i18n';
import ReportCard from './ReportCard';

// The key resets a recycled cell's loaded media.
const renderReport = ({ item }) => <ReportCard key={item.id} report={item} />;

export default function Reports() {
  useMarkAlertsRead('/reports');
  return (
    <Screen scroll={false} title={t('report.listTitle')}>
      <FeedList
        feed={useReports()}
        renderItem={renderReport}
        empty={<EmptyState icon="flag" title={t('report.none')} text={t('report.noneText')} />}
      />
    </Screen>
  );
}
