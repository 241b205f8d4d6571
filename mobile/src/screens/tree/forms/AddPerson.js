import Txt from '../../../components/Txt';
import usePersonForm from '../../../hooks/usePersonForm';
import useTreeEdit from '../../../hooks/useTreeEdit';
import { t } from '../../../i18n';
import { formatPersonName } from '../../../utils/persons';
import navigateToTree from '../navigateToTree';
import FormScreen from './FormScreen';
import ProfileFields from './ProfileFields';

export default function AddPerson({ navigation }) {
  const saveEdit = useTreeEdit();
  const form = usePersonForm({});

  async function savePerson() {
    const profile = await form.readProfile();
    return saveEdit('tree.addPerson', { profile }, t('tree.edit.added', { name: formatPersonName(profile) }));
  }

  return (
    <FormScreen
      title={t('tree.addPerson')}
      isDirty={form.formState.isDirty}
      onSave={savePerson}
      onSaved={({ personId }) => navigateToTree(navigation, { personId })}
    >
      <Txt color="supporting">{t('tree.addPersonHint')}</Txt>
      <ProfileFields form={form} isCollapsible />
    </FormScreen>
  );
}
