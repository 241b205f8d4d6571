import { useState } from 'react';
import { SPOUSE_KINDS, partnersOf } from '@porchlight/core/tree';
import { t } from '../../../i18n';
import PersonLoader from '../PersonLoader';
import LabeledChips from './LabeledChips';
import RelativeForm from './RelativeForm';

function AddPartnerForm({ person, treeState: { tree } }) {
  const [kind, setKind] = useState('married');
  return (
    <RelativeForm
      group="partners"
      actionName="tree.addPartner"
      person={person}
      knownRelatives={partnersOf(tree, person.id)}
      fields={{ kind }}
    >
      <LabeledChips label={t('relative.unionKind')} values={SPOUSE_KINDS} value={kind} onChange={setKind} />
    </RelativeForm>
  );
}

export default function AddPartner({ route }) {
  return <PersonLoader personId={route.params.personId} component={AddPartnerForm} />;
}
