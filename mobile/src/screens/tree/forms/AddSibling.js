import { useState } from 'react';
import { PARENT_KINDS, parentsOf } from '@porchlight/core/tree';
import ChoiceRow from '../../../components/ChoiceRow';
import Notice from '../../../components/Notice';
import RowGroup from '../../../components/RowGroup';
import { t } from '../../../i18n';
import { formatPersonName } from '../../../utils/persons';
import PersonAvatar from '../PersonAvatar';
import PersonLoader from '../PersonLoader';
import LabeledChips from './LabeledChips';
import RelativeForm from './RelativeForm';

/** Returns the ids of the parents of the first kind in `PARENT_KINDS` that `parents` includes. */
function getDefaultParentIds(parents) {
  const closestKind = PARENT_KINDS.find((kind) => parents.some((parent) => parent.kind === kind));
  return parents.filter(({ kind }) => kind === closestKind).map(({ person }) => person.id);
}

function AddSiblingForm({ person, treeState: { tree } }) {
  const parents = parentsOf(tree, person.id);
  const [kind, setKind] = useState('birth');
  const [parentIds, setParentIds] = useState(() => getDefaultParentIds(parents));

  function toggleParent(parentId) {
    setParentIds(
      parentIds.includes(parentId) ? parentIds.filter((id) => id !== parentId) : [...parentIds, parentId],
    );
  }

  return (
    <RelativeForm
      group="siblings"
      actionName="tree.addSibling"
      person={person}
      knownRelatives={parents}
      fields={{ kind, parentIds }}
    >
      {parents.length === 0 ? (
        <Notice tone="info" text={t('relative.siblingWithoutParents')} />
      ) : (
        <>
          <RowGroup label={t('relative.sharedParents')}>
            {parents.map(({ person: parent }) => (
              <ChoiceRow
                key={parent.id}
                role="checkbox"
                leading={<PersonAvatar person={parent} size={34} />}
                title={formatPersonName(parent)}
                checked={parentIds.includes(parent.id)}
                onPress={() => toggleParent(parent.id)}
              />
            ))}
          </RowGroup>
          <LabeledChips
            label={t('relative.siblingKind')}
            values={PARENT_KINDS}
            value={kind}
            onChange={setKind}
          />
        </>
      )}
    </RelativeForm>
  );
}

export default function AddSibling({ route }) {
  return <PersonLoader personId={route.params.personId} component={AddSiblingForm} />;
}
