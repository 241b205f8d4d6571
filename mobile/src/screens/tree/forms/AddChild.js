import { useState } from 'react';
import { View } from 'react-native';
import { PARENT_KINDS, childrenOf, partnersOf } from '@porchlight/core/tree';
import ChoiceRow from '../../../components/ChoiceRow';
import RowGroup from '../../../components/RowGroup';
import { t } from '../../../i18n';
import { formatPersonName } from '../../../utils/persons';
import PersonAvatar from '../PersonAvatar';
import PersonLoader from '../PersonLoader';
import LabeledChips from './LabeledChips';
import RelativeForm from './RelativeForm';

function AddChildForm({ person, treeState: { tree } }) {
  const partners = partnersOf(tree, person.id);
  const currentPartners = partners.filter((partner) => partner.kind !== 'former');
  const [kind, setKind] = useState('birth');
  const [otherParentId, setOtherParentId] = useState(
    currentPartners.length === 1 ? currentPartners[0].person.id : null,
  );

  return (
    <RelativeForm
      group="children"
      actionName="tree.addChild"
      person={person}
      knownRelatives={childrenOf(tree, person.id)}
      fields={{ kind, otherParentId }}
    >
      <LabeledChips label={t('relative.parentKind')} values={PARENT_KINDS} value={kind} onChange={setKind} />
      {partners.length > 0 && (
        <View role="radiogroup" aria-label={t('relative.otherParent')}>
          <RowGroup label={t('relative.otherParent')}>
            {partners.map(({ person: partner }) => (
              <ChoiceRow
                key={partner.id}
                leading={<PersonAvatar person={partner} size={34} />}
                title={formatPersonName(partner)}
                checked={partner.id === otherParentId}
                onPress={() => setOtherParentId(partner.id)}
              />
            ))}
            <ChoiceRow
              icon="help"
              title={t('relative.noOtherParent')}
              checked={otherParentId === null}
              onPress={() => setOtherParentId(null)}
            />
          </RowGroup>
        </View>
      )}
    </RelativeForm>
  );
}

export default function AddChild({ route }) {
  return <PersonLoader personId={route.params.personId} component={AddChildForm} />;
}
