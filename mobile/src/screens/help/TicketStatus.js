import Pill from '../../components/Pill';
import { t } from '../../i18n';

const COLOR_BY_STATUS = { open: 'amber', answered: 'positive', closed: 'supporting' };

export default function TicketStatus({ status }) {
  return <Pill text={t(`help.status.${status}`)} color={COLOR_BY_STATUS[status]} />;
}
