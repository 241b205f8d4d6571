import MemberAvatar from '../../components/MemberAvatar';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { nameOf, useMembersById } from '../../hooks/useFamily';
import { usePlaceWatchers } from '../../hooks/useSavedPlaces';
import { t } from '../../i18n';

export default function PlaceWatchers() {
  const watchers = usePlaceWatchers();
  const membersById = useMembersById();
  if (watchers.length === 0) return null;
  return (
    <RowGroup label={t('place.watchers')}>
      {watchers.map(({ ownerId, placeCount }) => (
        <Row
          key={ownerId}
          leading={<MemberAvatar memberId={ownerId} size={34} />}
          title={nameOf(membersById[ownerId])}
          detail={t('place.watcherCount', { count: placeCount })}
        />
      ))}
    </RowGroup>
  );
}
