import { openBrowserAsync } from 'expo-web-browser';
import { View } from 'react-native';
import Button from '../../components/Button';
import FrostedCard from '../../components/FrostedCard';
import { Across, Down } from '../../components/Layout';
import Pill from '../../components/Pill';
import TimeAgo from '../../components/TimeAgo';
import Txt from '../../components/Txt';
import { useReportMedia } from '../../hooks/useHelp';
import useTask from '../../hooks/useTask';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { closeReport } from '../../store/help';
import { themed } from '../../theme';

function ReportedFiles({ report }) {
  const { files, loadTask } = useReportMedia(report.id);
  const openTask = useTask((url) => openBrowserAsync(url));
  if (!files) {
    const title = t('report.showFiles', { count: report.mediaIds.length });
    return (
      <Button small look="outline" icon="attach" title={title} busy={loadTask.busy} onPress={loadTask.run} />
    );
  }
  return (
    <Across wrap>
      {files.map(({ url }, index) => (
        <Button
          key={url}
          small
          look="outline"
          icon="open-outline"
          title={t('report.openFile', { number: index + 1 })}
          onPress={() => openTask.run(url)}
        />
      ))}
    </Across>
  );
}

export default function ReportCard({ report }) {
  const styles = useStyles();
  const closeTask = useThunk(closeReport);
  const isOpen = report.status === 'open';
  return (
    <FrostedCard style={styles.card}>
      <Down>
        <Across wrap>
          <Pill
            icon="flag"
            color={isOpen ? 'negative' : 'supporting'}
            text={t(`report.reason.${report.reason}`)}
          />
          {!isOpen && <Pill icon="checkmark" color="positive" text={t('report.reviewed')} />}
        </Across>
        <Txt kind="row">{t(`report.subject.${report.targetKind}`, { name: report.reportedName })}</Txt>
        {Boolean(report.text) && (
          <View style={styles.quote}>
            <Txt selectable>{report.text}</Txt>
          </View>
        )}
        {report.mediaIds.length > 0 && <ReportedFiles report={report} />}
        <Txt kind="caption">
          {t('report.reportedBy', { name: report.reporterName })} · <TimeAgo time={report.createdAt} />
        </Txt>
        {Boolean(report.note) && <Txt selectable>{report.note}</Txt>}
        {isOpen && (
          <Button
            small
            title={t('report.markReviewed')}
            busy={closeTask.busy}
            onPress={() => closeTask.run(report.id)}
          />
        )}
      </Down>
    </FrostedCard>
  );
}

const useStyles = themed((colors) => ({
  card: { marginHorizontal: 16, marginTop: 16 },
  quote: { paddingLeft: 12, borderLeftWidth: 3, borderLeftColor: colors.violet },
}));
