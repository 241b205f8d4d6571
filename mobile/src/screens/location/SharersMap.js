import { StyleSheet } from 'react-native';
import IconButton from '../../components/IconButton';
import { nameOf, useMe, useMembersById } from '../../hooks/useFamily';
import { useShareFixes } from '../../hooks/useLocationShares';
import useMemberPhotoUris from '../../hooks/useMemberPhotoUris';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import { t } from '../../i18n';
import { formatFix } from './format';
import MapPanel from './MapPanel';

/** `focus` is `{memberId, requestCount}`. With no `memberId`, the camera fits every sharer. */
export default function SharersMap({ liveShares, serverNow, focus, onFocus }) {
  const { id: myId } = useMe();
  const membersById = useMembersById();
  const fixes = useShareFixes(liveShares);
  const photoUris = useMemberPhotoUris(liveShares.map(({ sharerId }) => membersById[sharerId]));

  const memberPins = fixes.map((fix) => ({
    id: fix.sharerId,
    kind: 'member',
    lat: fix.lat,
    lng: fix.lng,
    radiusM: fix.accuracyM,
    label:
      fix.sharerId === myId
        ? t('location.you', { name: nameOf(membersById[myId]) })
        : nameOf(membersById[fix.sharerId]),
    caption: formatFix(fix, serverNow),
    photoUri: photoUris[membersById[fix.sharerId]?.photoId],
  }));
  const placePins = useSavedPlaces().docs.map(({ id, lat, lng, radiusM, name }) => ({
    id,
    kind: 'place',
    lat,
    lng,
    radiusM,
    label: name,
  }));

  const focusedPin = memberPins.find(({ id }) => id === focus.memberId);
  const overviewPins = memberPins.length > 0 ? memberPins : placePins;
  return (
    <MapPanel
      pins={[...placePins, ...memberPins]}
      focusedCircles={focusedPin ? [focusedPin] : overviewPins}
      cameraKey={focus.requestCount}
      onPinPress={onFocus}
      style={styles.map}
      noticeStyle={styles.notice}
    >
      {memberPins.length > 0 && (
        <IconButton
          icon="people"
          fill="panel"
          size={44}
          label={t('map.showEveryone')}
          onPress={() => onFocus(null)}
          style={styles.overview}
        />
      )}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  notice: { margin: 16, marginBottom: 0 },
  overview: { position: 'absolute', top: 12, left: 12 },
});
