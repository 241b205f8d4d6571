import RowGroup from '../../components/RowGroup';
import { t } from '../../i18n';
import LinkRow from '../more/LinkRow';

export default function AccountRows() {
  return (
    <RowGroup label={t('account.yourData')}>
      <LinkRow routeName="DownloadData" icon="download" color="link" title={t('download.title')} />
      <LinkRow danger routeName="LeaveFamily" icon="exit" title={t('leave.title')} />
      <LinkRow danger routeName="DeleteAccount" icon="trash" title={t('deletion.title')} />
    </RowGroup>
  );
}
