import { useSelector } from 'react-redux';
import Notice from '../../components/Notice';
import { useOnline } from '../../hooks/useSession';
import { t } from '../../i18n';
import { selectLocationState, selectQueuedStopIds } from '../../store/slices/location';

const selectHasShareToEnd = (state) =>
  selectLocationState(state).deviceShares.length > 0 || selectQueuedStopIds(state).length > 0;

/** Tells a member who signs out offline when their viewers stop seeing their location. */
export default function OfflineSignOutNotice() {
  const isOnline = useOnline();
  const hasShareToEnd = useSelector(selectHasShareToEnd);
  if (isOnline || !hasShareToEnd) return null;
  return <Notice tone="warning" text={t('location.signOutOffline')} />;
}
