import Notice from '../../components/Notice';
import { useDoorNotice } from '../../hooks/useSession';
import { explain } from '../../i18n';

/** Why the app has brought someone back to the door. */
export default function DoorNotice() {
  const reason = useDoorNotice();
  return <Notice tone="warning" text={reason && explain({ reason })} />;
}
