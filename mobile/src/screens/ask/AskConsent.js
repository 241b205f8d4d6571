import { DAILY_LIMITS } from '@porchlight/core/ask/limits';
import Button from '../../components/Button';
import { useGoBack } from '../../components/Header';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { t } from '../../i18n';
import AskIntro from './AskIntro';
import AskLayout from './AskLayout';

export default function AskConsent({ saveTask }) {
  const goBack = useGoBack();
  return (
    <AskLayout>
      <AskIntro title={t('ask.consent.title')} text={t('ask.consent.text')} />
      <RowGroup>
        <Row icon="paper-plane" title={t('ask.consent.sent')} detail={t('ask.consent.sentText')} />
        <Row
          icon="lock-closed"
          color="positive"
          title={t('ask.consent.neverSent')}
          detail={t('ask.consent.neverSentText')}
        />
        <Row
          icon="time"
          color="amber"
          title={t('ask.consent.kept')}
          detail={t('ask.consent.keptText', { limit: DAILY_LIMITS.question })}
        />
      </RowGroup>
      <Button title={t('ask.consent.agree')} busy={saveTask.busy} onPress={() => saveTask.run(true)} />
      <Button look="outline" title={t('ask.consent.decline')} onPress={goBack} />
    </AskLayout>
  );
}
