import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { exportTree } from '../../store/imports';
import LinkRow from '../more/LinkRow';
import ImportAccess from './ImportAccess';
import ImportHistory from './ImportHistory';

function ExportRow() {
  const download = useThunk(exportTree);
  return (
    <Row
      icon="download"
      color="link"
      title={t('imports.export')}
      detail={download.busy ? t('imports.exporting') : t('imports.exportHint')}
      trailing={null}
      disabled={download.busy}
      onPress={download.run}
    />
  );
}

export default function Imports() {
  return (
    <Screen title={t('imports.title')}>
      <ImportAccess>
        <RowGroup label={t('imports.importLabel')}>
          <LinkRow
            routeName="GedcomUpload"
            icon="git-network"
            title={t('imports.GedcomUpload')}
            detail={t('imports.gedcomHint')}
          />
          <LinkRow
            routeName="GroupImport"
            icon="chatbubbles"
            color="positive"
            title={t('imports.GroupImport')}
            detail={t('imports.groupHint')}
          />
        </RowGroup>
        <ImportHistory />
      </ImportAccess>
      <RowGroup label={t('imports.exportLabel')}>
        <ExportRow />
      </RowGroup>
    </Screen>
  );
}
