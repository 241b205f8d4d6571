import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { t } from '../../../i18n';

const isOmission = ({ code }) => code.startsWith('leftOut');

function NoticeGroup({ label, notices, ...iconProps }) {
  if (notices.length === 0) return null;
  return (
    <RowGroup label={label}>
      {notices.map(({ code, count }) => (
        <Row
          key={code}
          {...iconProps}
          title={t(`gedcom.notice.${code}`)}
          value={t('gedcom.number', { count })}
        />
      ))}
    </RowGroup>
  );
}

/** Lists the counted `notices` of `readGedcom`. */
export default function NoticeList({ notices }) {
  return (
    <>
      <NoticeGroup
        label={t('gedcom.leftOut')}
        icon="remove-circle"
        color="amber"
        notices={notices.filter(isOmission)}
      />
      <NoticeGroup
        label={t('gedcom.otherNotices')}
        icon="information-circle"
        color="notice"
        notices={notices.filter((notice) => !isOmission(notice))}
      />
    </>
  );
}
