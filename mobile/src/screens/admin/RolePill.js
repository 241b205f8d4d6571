import Pill from '../../components/Pill';
import { t } from '../../i18n';

export default function RolePill({ role }) {
  if (role === 'admin') return <Pill icon="shield-checkmark" color="amber" text={t('memberRole.admin')} />;
  return <Pill color="supporting" text={t('memberRole.member')} />;
}
