import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { formatCoordinates, parseCoordinates } from '@porchlight/core/geo';
import { pickSharePerSharer } from '@porchlight/core/location';
import { PLACE_RADIUS_MIN_M, radiusField } from '@porchlight/core/places';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import { Across } from '../../components/Layout';
import { getCurrentFix, requestLocationPermission } from '../../device/location';
import { nameOf, useMember } from '../../hooks/useFamily';
import { useIncomingShares, useShareFixes } from '../../hooks/useLocationShares';
import useLocationTask from '../../hooks/useLocationTask';
import { t } from '../../i18n';
import LocationError from './LocationError';
import MapPanel from './MapPanel';

/** Edits the `coordinates` of a place form. Before a pin is set, the map shows the sharers and `savedPlaces`. */
export default function PlacePinField({ form, savedPlaces }) {
  const values = useWatch({ control: form.control });
  const point = parseCoordinates(values.coordinates);
  const radiusM = radiusField.safeParse(values.radiusM).data ?? PLACE_RADIUS_MIN_M;
  const [cameraKey, setCameraKey] = useState(0);

  const { liveShares, serverNow } = useIncomingShares();
  const fixes = useShareFixes(pickSharePerSharer(liveShares, serverNow));
  const watchedFix = fixes.find(({ sharerId }) => sharerId === values.watchedMemberId);
  const watchedName = nameOf(useMember(values.watchedMemberId));

  function setPin(newPoint) {
    form.setValue('coordinates', formatCoordinates(newPoint), { shouldDirty: true, shouldValidate: true });
  }

  function setPinAndRecenter(newPoint) {
    setPin(newPoint);
    setCameraKey((key) => key + 1);
  }

  const locateDevice = useLocationTask(async () => {
    await requestLocationPermission();
    setPinAndRecenter(await getCurrentFix());
  });

  const pins = point
    ? [{ ...point, id: 'pin', kind: 'place', radiusM, label: values.name || t('place.new') }]
    : [];
  const knownCircles = [...fixes, ...savedPlaces].map(({ lat, lng }) => ({ lat, lng, radiusM }));
  return (
    <>
      <MapPanel
        pins={pins}
        focusedCircles={point ? pins : knownCircles}
        cameraKey={cameraKey}
        onPress={setPin}
        style={styles.map}
      />
      <Across wrap>
        <Button
          small
          look="outline"
          icon="locate"
          title={t('place.useMyPosition')}
          busy={locateDevice.busy}
          onPress={locateDevice.run}
          style={styles.shortcut}
        />
        {watchedFix && (
          <Button
            small
            look="outline"
            icon="person"
            title={t('place.useTheirPosition', { name: watchedName })}
            onPress={() => setPinAndRecenter(watchedFix)}
            style={styles.shortcut}
          />
        )}
      </Across>
      <LocationError task={locateDevice} />
      <FormField
        form={form}
        name="coordinates"
        icon="pin"
        label={t('place.pin')}
        hint={t('place.pinHint')}
        placeholder={t('place.pinExample')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: 18 },
  shortcut: { maxWidth: '100%' },
});
