import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Txt from '../../components/Txt';
import { t } from '../../i18n';

/** The prominent disclosure that the stores require before the background permission prompt. */
export default function AlwaysDisclosure() {
  return (
    <>
      <Txt>{t('location.disclosure.text')}</Txt>
      <RowGroup>
        <Row
          icon="time"
          color="link"
          title={t('location.disclosure.hourly')}
          detail={t('location.disclosure.hourlyText')}
        />
        <Row
          icon="lock-closed"
          color="positive"
          title={t('location.disclosure.latest')}
          detail={t('location.disclosure.latestText')}
        />
        <Row
          icon="phone-portrait"
          title={t('location.disclosure.permission')}
          detail={t('location.disclosure.permissionText')}
        />
      </RowGroup>
    </>
  );
}
