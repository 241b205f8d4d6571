import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { createInviteeSchema, findInvitableNamesakes } from '@porchlight/core/groups/review';
import Button from '../../../components/Button';
import ChoiceRow from '../../../components/ChoiceRow';
import FormField from '../../../components/FormField';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import useSchemaForm from '../../../hooks/useSchemaForm';
import useTree from '../../../hooks/useTree';
import { t } from '../../../i18n';
import { deviceRegion } from '../../../store/entry';
import { capitalizeText, formatLifespan, formatOwnKinship, formatPersonName } from '../../../utils/persons';
import { ADDRESS_KEYS } from '../../entry/AddressForm';
import PersonAvatar from '../../tree/PersonAvatar';

function NamesakeChoices({ namesakes, personId, onChange }) {
  const treeState = useTree();
  const formatDetail = (person) =>
    [capitalizeText(formatOwnKinship(treeState, person.id)), formatLifespan(person)]
      .filter(Boolean)
      .join(' · ');
  return (
    <RowGroup label={t('groupImport.namesakes')}>
      {namesakes.map((person) => (
        <ChoiceRow
          key={person.id}
          leading={<PersonAvatar person={person} size={34} />}
          title={formatPersonName(person)}
          detail={formatDetail(person)}
          checked={person.id === personId}
          onPress={() => onChange(person.id)}
        />
      ))}
      <ChoiceRow
        icon="person-add"
        title={t('groupImport.newPerson')}
        checked={!namesakes.some(({ id }) => id === personId)}
        onPress={() => onChange(null)}
      />
    </RowGroup>
  );
}

/** Edits `invitee`, or a new one if it has no `id`. Calls `onSave({name, address, personId})`. */
export default function InviteeSheet({ invitee, personsByName, onSave, onClose }) {
  const [personId, setPersonId] = useState(invitee.person?.id ?? null);
  const defaultValues = { name: invitee.name, address: invitee.address };
  const form = useSchemaForm(createInviteeSchema(deviceRegion()), defaultValues, (values) => {
    onSave({ ...values, personId });
    onClose();
  });
  const namesakes = findInvitableNamesakes(personsByName, useWatch({ control: form.control, name: 'name' }));

  return (
    <Sheet title={invitee.id ? t('groupImport.editTitle') : t('groupImport.add')} onClose={onClose}>
      <FormField
        form={form}
        name="name"
        icon="person"
        label={t('groupImport.name')}
        hint={t('groupImport.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        {...ADDRESS_KEYS}
        form={form}
        name="address"
        icon="at"
        autoComplete="off"
        label={t('groupImport.address')}
        hint={t('groupImport.addressHint')}
      />
      {namesakes.length > 0 && (
        <NamesakeChoices namesakes={namesakes} personId={personId} onChange={setPersonId} />
      )}
      <Button title={t('common.save')} onPress={form.submit} />
    </Sheet>
  );
}
