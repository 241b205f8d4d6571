import { DRAFT_STATUSES } from '@porchlight/core/imports';
import EmptyState from '../../../components/EmptyState';
import FeedState from '../../../components/FeedState';
import ProgressBar from '../../../components/ProgressBar';
import Screen from '../../../components/Screen';
import Txt from '../../../components/Txt';
import { useImport } from '../../../hooks/useImports';
import { explain, t } from '../../../i18n';
import ImportReport from './ImportReport';
import ImportReview from './ImportReview';

function ImportProgress({ record: { completedStepCount, stepCount } }) {
  const percent = stepCount ? Math.floor((100 * completedStepCount) / stepCount) : 0;
  return (
    <>
      <EmptyState icon="git-network" title={t('gedcom.importing')} text={t('gedcom.importingText')} />
      <ProgressBar label={t('gedcom.importing')} percent={percent} />
      <Txt kind="caption" center>
        {t('gedcom.percentDone', { percent })}
      </Txt>
    </>
  );
}

export default function GedcomImport({ navigation, route }) {
  const feed = useImport(route.params.importId);
  const record = feed.doc;
  if (DRAFT_STATUSES.includes(record?.status)) return <ImportReview key={record.id} record={record} />;

  const action = { title: t('gedcom.chooseAnother'), onPress: () => navigation.replace('GedcomUpload') };

  function renderContent() {
    switch (record?.status) {
      case 'importing':
        return <ImportProgress record={record} />;
      case 'imported':
        return <ImportReport record={record} />;
      case 'failed':
        return (
          <EmptyState
            icon="alert-circle"
            color="negative"
            title={t('gedcom.failed')}
            text={explain(record.failure)}
            action={action}
          />
        );
      case 'undoing':
        return <EmptyState icon="arrow-undo" title={t('gedcom.undoing')} text={t('gedcom.undoingText')} />;
      case 'undone':
        return (
          <EmptyState
            icon="arrow-undo"
            title={t('gedcom.undone')}
            text={t('gedcom.undoneText')}
            action={action}
          />
        );
      default:
        return <FeedState feed={feed} />;
    }
  }

  return <Screen title={t('imports.GedcomUpload')}>{renderContent()}</Screen>;
}
