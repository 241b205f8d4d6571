import { useState } from 'react';
import { refuseUnless } from '@porchlight/core/refusal';
import { PARENT_KINDS, SPOUSE_KINDS, parentsOf } from '@porchlight/core/tree';
import Notice from '../../../components/Notice';
import Txt from '../../../components/Txt';
import useRelativeInput from '../../../hooks/useRelativeInput';
import useTreeEdit from '../../../hooks/useTreeEdit';
import { t } from '../../../i18n';
import { formatPersonName } from '../../../utils/persons';
import PersonLoader from '../PersonLoader';
import FormScreen from './FormScreen';
import LabeledChips from './LabeledChips';
import RelativeFields from './RelativeFields';

function AddParentsForm({ person, treeState: { tree } }) {
  const saveEdit = useTreeEdit();
  const firstInput = useRelativeInput({ sex: 'f' });
  const secondInput = useRelativeInput({ sex: 'm' });
  const [kind, setKind] = useState('birth');
  const [unionChoice, setUnionChoice] = useState(null);

  const filledInputs = [firstInput, secondInput].filter(({ isFilled }) => isFilled);
  const knownParents = parentsOf(tree, person.id).filter((parent) => !parent.person.unknown);
  const knownNames = knownParents.map((parent) => formatPersonName(parent.person)).join(', ');
  const excludedIds = [person.id, ...knownParents.map((parent) => parent.person.id)];
  const sameKindCount = knownParents.filter((parent) => parent.kind === kind).length;
  const isPair = filledInputs.length === 2 || (filledInputs.length === 1 && sameKindCount === 1);
  // Two step-parents are usually the partners of different parents.
  const unionKind = unionChoice ?? (kind === 'step' ? 'none' : 'married');

  async function saveParents() {
    refuseUnless(filledInputs.length > 0, 'parentRequired');
    const relatives = await Promise.all(filledInputs.map((input) => input.readRelative()));
    const [name, otherName] = filledInputs.map((input) => input.getName());
    await saveEdit(
      'tree.addParents',
      { personId: person.id, relatives, kind, unionKind: isPair && unionKind !== 'none' ? unionKind : null },
      otherName ? t('tree.edit.addedBoth', { name, otherName }) : t('tree.edit.added', { name }),
    );
  }

  return (
    <FormScreen title={t('relative.add.parents')} isDirty={filledInputs.length > 0} onSave={saveParents}>
      <Txt color="supporting">{t('relative.parentsHint', { name: formatPersonName(person) })}</Txt>
      <Notice tone="info" text={knownNames && t('relative.knownParents', { names: knownNames })} />
      <LabeledChips label={t('relative.parentKind')} values={PARENT_KINDS} value={kind} onChange={setKind} />
      <RelativeFields
        title={t('relative.firstParent')}
        input={firstInput}
        excludedIds={[...excludedIds, secondInput.existingPerson?.id]}
      />
      <RelativeFields
        title={t('relative.secondParent')}
        input={secondInput}
        excludedIds={[...excludedIds, firstInput.existingPerson?.id]}
      />
      {isPair && (
        <LabeledChips
          label={t('relative.parentsUnion')}
          values={[...SPOUSE_KINDS, 'none']}
          value={unionKind}
          onChange={setUnionChoice}
        />
      )}
    </FormScreen>
  );
}

export default function AddParents({ route }) {
  return <PersonLoader personId={route.params.personId} component={AddParentsForm} />;
}
