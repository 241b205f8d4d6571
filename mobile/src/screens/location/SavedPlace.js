import FeedState from '../../components/FeedState';
import Screen from '../../components/Screen';
import Withheld from '../../components/Withheld';
import { useCan } from '../../hooks/useFamily';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import { t } from '../../i18n';
import PlaceForm from './PlaceForm';

/** Edits the place with `placeId`, or creates a place if the route has none. */
export default function SavedPlace({ route }) {
  const placeId = route.params?.placeId;
  const canView = useCan('viewLocation');
  const feed = useSavedPlaces();
  const place = feed.docs.find(({ id }) => id === placeId);
  if (canView && (place || !placeId)) return <PlaceForm place={place} savedPlaces={feed.docs} />;
  return (
    <Screen title={t('place.list')}>
      <Withheld permission="viewLocation">
        <FeedState feed={feed} />
      </Withheld>
    </Screen>
  );
}
