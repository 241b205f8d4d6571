import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import {
  REPORT_NOTE_MAX,
  REPORT_REASONS,
  REPORT_RECIPIENTS,
  getReportTargetKind,
  reportSchema,
} from '@porchlight/core/help';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import ChoiceRow from '../../components/ChoiceRow';
import FeedState from '../../components/FeedState';
import FormField from '../../components/FormField';
import { useGoBack } from '../../components/Header';
import { Down } from '../../components/Layout';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import useSchemaForm from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { createReport } from '../../store/help';

const ICON_BY_RECIPIENT = { admins: 'people', support: 'headset' };

function ReasonPicker({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });
  const options = REPORT_REASONS.map((reason) => ({ value: reason, text: t(`report.reason.${reason}`) }));
  return (
    <Down gap={4}>
      <Txt kind="label">{t('report.reasonLabel')}</Txt>
      <ChipGroup
        label={t('report.reasonLabel')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <Notice text={fieldState.error?.message} />
    </Down>
  );
}

function RecipientPicker({ form }) {
  const { field } = useController({ control: form.control, name: 'recipient' });
  return (
    <RowGroup label={t('report.recipientLabel')}>
      {REPORT_RECIPIENTS.map((recipient) => (
        <ChoiceRow
          key={recipient}
          icon={ICON_BY_RECIPIENT[recipient]}
          title={t(`report.recipient.${recipient}`)}
          detail={t(`report.recipientDetail.${recipient}`)}
          checked={field.value === recipient}
          onPress={() => field.onChange(recipient)}
        />
      ))}
    </RowGroup>
  );
}

export default function ReportForm({ route }) {
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const targetPath = route.params?.targetPath;
  const targetKind = getReportTargetKind(targetPath);

  async function submitReport(report) {
    await dispatch(createReport(report));
    goBack();
  }
  const initialValues = { targetPath, recipient: 'admins', reason: null, note: '' };
  const form = useSchemaForm(reportSchema, initialValues, submitReport, { done: t('report.sent') });

  if (!targetKind) {
    return (
      <Screen title={t('report.listTitle')}>
        <FeedState feed={{ status: 'denied' }} />
      </Screen>
    );
  }

  return (
    <Screen title={t(`report.title.${targetKind}`)}>
      <ReasonPicker form={form} />
      <FormField multiline form={form} name="note" label={t('report.noteLabel')} limit={REPORT_NOTE_MAX} />
      <RecipientPicker form={form} />
      <Notice tone="info" text={t(`report.disclosure.${targetKind}`)} />
      <Notice text={form.error} />
      <Button title={t('report.send')} busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
