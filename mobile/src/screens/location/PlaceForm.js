import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { formatCoordinates } from '@porchlight/core/geo';
import { PLACES_PER_OWNER_MAX, placeFormSchema } from '@porchlight/core/places';
import { refuseUnless } from '@porchlight/core/refusal';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import ConfirmSheet from '../../components/ConfirmSheet';
import FormField from '../../components/FormField';
import { useGoBack } from '../../components/Header';
import MemberChoices from '../../components/MemberChoices';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import useSchemaForm from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { createPlace, deletePlace, updatePlace } from '../../store/location/places';
import { formatDistance } from './format';
import PlacePinField from './PlacePinField';
import useOtherMembers from './useOtherMembers';

const RADIUS_PRESETS_M = [50, 100, 200, 500, 1000];
const NEW_PLACE_VALUES = { name: '', coordinates: '', radiusM: '200', watchedMemberId: '' };

const getFormValues = (place) => ({
  name: place.name,
  coordinates: formatCoordinates(place),
  radiusM: String(place.radiusM),
  watchedMemberId: place.watchedMemberId,
});

function RadiusField({ form }) {
  const { field } = useController({ control: form.control, name: 'radiusM' });
  const options = RADIUS_PRESETS_M.map((radiusM) => ({
    value: String(radiusM),
    text: formatDistance(radiusM),
  }));
  return (
    <>
      <FormField form={form} name="radiusM" icon="resize" label={t('place.radius')} inputMode="numeric" />
      <ChipGroup
        label={t('place.radiusPresets')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

// The rules do not let a saved place change its watched member.
function WatchedMemberField({ form, isFixed }) {
  const { field, fieldState } = useController({ control: form.control, name: 'watchedMemberId' });
  const members = useOtherMembers().filter(({ id }) => !isFixed || id === field.value);
  return (
    <>
      <MemberChoices
        single
        label={t('place.watched')}
        members={members}
        value={[field.value]}
        onChange={([memberId]) => field.onChange(memberId)}
      />
      <Notice text={fieldState.error?.message} />
      <Txt kind="caption">{t('place.watchedHint')}</Txt>
    </>
  );
}

export default function PlaceForm({ place, savedPlaces }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [isSaved, setIsSaved] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);

  const form = useSchemaForm(
    placeFormSchema,
    place ? getFormValues(place) : NEW_PLACE_VALUES,
    async (values) => {
      refuseUnless(place || savedPlaces.length < PLACES_PER_OWNER_MAX, 'tooManyPlaces', {
        limit: PLACES_PER_OWNER_MAX,
      });
      await dispatch(place ? updatePlace(place.id, values) : createPlace(values));
      setIsSaved(true);
    },
  );

  usePreventRemove(form.formState.isDirty && !isSaved && !isDeleting, ({ data }) =>
    setBlockedAction(data.action),
  );

  // Navigates in an effect, after the render that disables `usePreventRemove`.
  const handleSaved = useEffectEvent(goBack);
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  async function handleDelete() {
    await dispatch(deletePlace(place.id));
    goBack();
  }

  return (
    <Screen title={place ? t('place.edit') : t('place.new')}>
      <FormField
        form={form}
        name="name"
        icon="flag"
        label={t('place.name')}
        placeholder={t('place.nameExample')}
      />
      <PlacePinField form={form} savedPlaces={savedPlaces} />
      <RadiusField form={form} />
      <WatchedMemberField form={form} isFixed={Boolean(place)} />
      <Notice text={form.error} />
      <Button title={t('place.save')} busy={form.busy} onPress={form.submit} />
      {place && (
        <Button look="outline" icon="trash" title={t('place.delete')} onPress={() => setIsDeleting(true)} />
      )}
      {isDeleting && (
        <ConfirmSheet
          title={t('place.deleteTitle')}
          text={t('place.deleteText', { name: place.name })}
          confirm={t('common.delete')}
          onConfirm={handleDelete}
          onClose={() => setIsDeleting(false)}
        />
      )}
      {blockedAction && (
        <ConfirmSheet
          title={t('place.discardTitle')}
          text={t('place.discardText')}
          confirm={t('common.discard')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
