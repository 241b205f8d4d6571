import Banner from '../../components/Banner';
import { useMe } from '../../hooks/useFamily';
import { useOwnShares } from '../../hooks/useLocationShares';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { stopShares } from '../../store/location/shares';

function MemberSharingBanner() {
  const shareIds = useOwnShares().liveShares.map(({ id }) => id);
  const stop = useThunk(stopShares);
  if (shareIds.length === 0) return null;
  const action = {
    title: t('location.stop'),
    label: t('location.stopAll'),
    onPress: () => stop.run(shareIds),
  };
  return <Banner tone="success" icon="navigate" text={t('location.banner')} action={action} />;
}

/** Shown above every screen while any share of the member is live, on this device or another. */
export default function SharingBanner() {
  return useMe() ? <MemberSharingBanner /> : null;
}
