import { PLACES_PER_OWNER_MAX } from '@porchlight/core/places';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FeedState from '../../components/FeedState';
import MemberAvatar from '../../components/MemberAvatar';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import Withheld from '../../components/Withheld';
import { nameOf, useMember } from '../../hooks/useFamily';
import { useIncomingShares } from '../../hooks/useLocationShares';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import { t } from '../../i18n';
import { formatDistance } from './format';

function formatPlaceStatus(place, { feed, liveShares }) {
  if (place.parcelId) return t('place.notSaved');
  if (feed.status !== 'live') return null;
  if (!liveShares.some(({ sharerId }) => sharerId === place.watchedMemberId)) return t('place.paused');
  if (place.lastInside == null) return t('place.unknown');
  return place.lastInside ? t('place.inside') : t('place.outside');
}

function PlaceRow({ place, status, onPress }) {
  const name = nameOf(useMember(place.watchedMemberId));
  return (
    <Row
      leading={<MemberAvatar memberId={place.watchedMemberId} size={34} />}
      title={place.name}
      detail={t('place.detail', { name, distance: formatDistance(place.radiusM) })}
      value={status}
      onPress={onPress}
    />
  );
}

export default function SavedPlaces({ navigation }) {
  const feed = useSavedPlaces();
  const incomingShares = useIncomingShares();
  const places = [...feed.docs].sort((a, b) => a.name.localeCompare(b.name));
  const addAction = { icon: 'add', title: t('place.add'), onPress: () => navigation.navigate('SavedPlace') };

  return (
    <Screen title={t('place.list')}>
      <Withheld permission="viewLocation">
        {places.length === 0 ? (
          <FeedState feed={feed}>
            <EmptyState
              icon="flag"
              color="amber"
              title={t('place.none')}
              text={t('place.noneText')}
              action={addAction}
            />
          </FeedState>
        ) : (
          <>
            <RowGroup>
              {places.map((place) => (
                <PlaceRow
                  key={place.id}
                  place={place}
                  status={formatPlaceStatus(place, incomingShares)}
                  onPress={() => navigation.navigate('SavedPlace', { placeId: place.id })}
                />
              ))}
            </RowGroup>
            <Txt kind="caption">{t('place.listNote')}</Txt>
            {places.length < PLACES_PER_OWNER_MAX ? (
              <Button {...addAction} />
            ) : (
              <Notice tone="info" text={t('refusal.tooManyPlaces', { limit: PLACES_PER_OWNER_MAX })} />
            )}
          </>
        )}
      </Withheld>
    </Screen>
  );
}
