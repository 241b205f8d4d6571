import { useWatch } from 'react-hook-form';
import { queryPerson } from '@porchlight/core/queries/tree';
import { canEditProfile } from '@porchlight/core/tree/access';
import EmptyState from '../../../components/EmptyState';
import FeedState from '../../../components/FeedState';
import PhotoChooser from '../../../components/PhotoChooser';
import Screen from '../../../components/Screen';
import UpgradeNotice from '../../../components/UpgradeNotice';
import { useMe } from '../../../hooks/useFamily';
import useLive from '../../../hooks/useLive';
import usePersonEditor from '../../../hooks/usePersonEditor';
import { explain, t } from '../../../i18n';
import { formatPersonName } from '../../../utils/persons';
import ConflictSheet from './ConflictSheet';
import FormScreen from './FormScreen';
import ProfileFields from './ProfileFields';

function EditPersonForm({ person }) {
  const { form, storageFullError, conflict, changePhoto, resolveConflict, cancelMerge, saveProfile } =
    usePersonEditor(person);
  const photoId = useWatch({ control: form.control, name: 'photoId' });
  return (
    <FormScreen
      title={t('person.edit')}
      permission={null}
      isDirty={form.formState.isDirty}
      onSave={saveProfile}
    >
      <PhotoChooser
        name={formatPersonName(person)}
        holder={`persons/${person.id}`}
        photoId={photoId}
        onChange={changePhoto}
      />
      {storageFullError && <UpgradeNotice text={explain(storageFullError)} />}
      <ProfileFields form={form} />
      {conflict && (
        <ConflictSheet
          person={person}
          conflict={conflict}
          onResolve={resolveConflict}
          onClose={cancelMerge}
        />
      )}
    </FormScreen>
  );
}

export default function EditPerson({ route }) {
  const me = useMe();
  const feed = useLive(queryPerson(route.params.personId));
  const person = feed.doc;
  if (person && canEditProfile(me, person)) return <EditPersonForm key={person.id} person={person} />;
  return (
    <Screen title={t('person.edit')}>
      {person ? (
        <EmptyState icon="lock-closed" title={t('person.locked')} text={t('refusal.profileLocked')} />
      ) : (
        <FeedState feed={feed} />
      )}
    </Screen>
  );
}
