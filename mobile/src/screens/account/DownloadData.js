import { useKeepAwake } from 'expo-keep-awake';
import { ActivityIndicator, Platform } from 'react-native';
import { queryDataExport } from '@porchlight/core/queries/account';
import Button from '../../components/Button';
import FeedState from '../../components/FeedState';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useMe } from '../../hooks/useFamily';
import useLive from '../../hooks/useLive';
import useMarkAlertsRead from '../../hooks/useMarkAlertsRead';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { createDataExport, saveExportArchive } from '../../store/account';
import { useColors } from '../../theme';
import { formatDate, formatStorageSize } from '../../utils/format';
import Introduction from './Introduction';

// `formatStorageSize` rounds to 0.1 MB, so a smaller archive would be shown as empty.
const DISPLAYED_BYTES_MIN = 1e5;

function SavingNotice() {
  // A phone suspends the download when its screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <Notice tone="info" text={t('download.saving')} />;
}

// The buttons share one task, because a phone holds only one downloaded file at a time.
function ArchiveButtons({ archives }) {
  const download = useThunk(saveExportArchive);
  return (
    <>
      {archives.map(({ bytes }, index) => {
        const size = formatStorageSize(Math.max(bytes, DISPLAYED_BYTES_MIN));
        const title = t('download.save', { count: archives.length, number: index + 1, size });
        return (
          <Button
            key={index}
            icon="download"
            title={title}
            busy={download.busy}
            onPress={() => download.run(index)}
          />
        );
      })}
      {download.busy && Platform.OS !== 'web' && <SavingNotice />}
    </>
  );
}

function ExportStatus({ dataExport }) {
  const colors = useColors();
  const creation = useThunk(createDataExport);
  const creationProps = { busy: creation.busy, onPress: creation.run };

  if (dataExport?.status === 'preparing') {
    const spinner = <ActivityIndicator color={colors.violet} aria-label={t('common.loading')} />;
    return (
      <RowGroup>
        <Row leading={spinner} title={t('download.preparing')} detail={t('download.preparingDetail')} />
      </RowGroup>
    );
  }
  if (dataExport?.status === 'ready') {
    const dates = { created: formatDate(dataExport.createdAt), expires: formatDate(dataExport.dueAt) };
    return (
      <>
        <Notice tone="success" text={t('download.ready', dates)} />
        <ArchiveButtons archives={dataExport.archives} />
        <Button look="quiet" title={t('download.prepareAgain')} {...creationProps} />
      </>
    );
  }
  return (
    <>
      {dataExport?.status === 'failed' && <Notice text={t('download.failed')} />}
      <Button title={t('download.prepare')} {...creationProps} />
    </>
  );
}

export default function DownloadData() {
  useMarkAlertsRead('/settings/download');
  const feed = useLive(queryDataExport(useMe().id));
  return (
    <Screen title={t('download.title')}>
      <Introduction icon="archive" color="link" title={t('download.heading')} text={t('download.text')} />
      <RowGroup label={t('download.contents')}>
        <Row icon="chatbubbles" title={t('download.writing')} detail={t('download.writingDetail')} />
        <Row icon="images" color="pink" title={t('download.media')} detail={t('download.mediaDetail')} />
        <Row
          icon="git-network"
          color="positive"
          title={t('download.tree')}
          detail={t('download.treeDetail')}
        />
      </RowGroup>
      <FeedState feed={feed}>
        <ExportStatus dataExport={feed.doc} />
      </FeedState>
    </Screen>
  );
}
