import { useMemo, useState } from 'react';
import { kinshipFinder, personOf, wordKinship } from '@porchlight/core/tree';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FeedState from '../../components/FeedState';
import FrostedCard from '../../components/FrostedCard';
import { Down } from '../../components/Layout';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import useTree from '../../hooks/useTree';
import { t } from '../../i18n';
import { capitalizeText, formatKinshipSentence, formatPersonName } from '../../utils/persons';
import navigateToTree from './navigateToTree';
import PersonAvatar from './PersonAvatar';
import PersonPicker from './PersonPicker';

function PersonSlot({ label, person, excludedId, onSelect }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Row
        icon="person-add"
        leading={person ? <PersonAvatar person={person} size={34} /> : undefined}
        title={person ? formatPersonName(person) : t('kinship.choose')}
        detail={label}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PersonPicker
          title={label}
          excludedIds={[excludedId]}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function KinshipResult({ treeState, fromId, toId, navigation }) {
  const { tree } = treeState;
  const findKinshipTo = useMemo(() => kinshipFinder(tree, fromId), [fromId, tree]);
  const kinship = findKinshipTo(toId);
  if (!kinship) return <EmptyState icon="unlink" title={t('kinship.none')} text={t('kinship.noneText')} />;

  return (
    <>
      <FrostedCard>
        <Down gap={6} role="status">
          <Txt kind="title" color="violet" center>
            {capitalizeText(wordKinship(kinship.term))}
          </Txt>
          <Txt center>{formatKinshipSentence(treeState, kinship)}</Txt>
          {kinship.alsoTerm && (
            <Txt kind="caption" center>
              {t('kinship.also', { term: wordKinship(kinship.alsoTerm) })}
            </Txt>
          )}
        </Down>
      </FrostedCard>
      <Button
        icon="git-network"
        title={t('kinship.showPath')}
        onPress={() => navigateToTree(navigation, { fromId, personId: toId })}
      />
      <RowGroup label={t('kinship.path')}>
        {kinship.path.map((personId, index) => (
          <Row
            key={`${index}-${personId}`}
            leading={<PersonAvatar person={personOf(tree, personId)} size={34} />}
            title={formatPersonName(personOf(tree, personId))}
            detail={
              index === 0 ? t('kinship.start') : capitalizeText(wordKinship(findKinshipTo(personId).term))
            }
            onPress={() => navigation.push('Person', { personId })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export default function Kinship({ navigation, route }) {
  const treeState = useTree();
  const { tree, ownPersonId } = treeState;
  const { fromId = ownPersonId, toId } = route.params ?? {};
  if (!tree) {
    return (
      <Screen title={t('kinship.title')}>
        <FeedState feed={treeState} />
      </Screen>
    );
  }

  const fromPerson = personOf(tree, fromId);
  const toPerson = toId === fromId ? null : personOf(tree, toId);
  return (
    <Screen glow title={t('kinship.title')}>
      <RowGroup>
        <PersonSlot
          label={t('kinship.first')}
          person={fromPerson}
          excludedId={toId}
          onSelect={({ id }) => navigation.setParams({ fromId: id })}
        />
        <PersonSlot
          label={t('kinship.second')}
          person={toPerson}
          excludedId={fromId}
          onSelect={({ id }) => navigation.setParams({ toId: id })}
        />
      </RowGroup>
      {fromPerson && toPerson ? (
        <KinshipResult treeState={treeState} fromId={fromId} toId={toId} navigation={navigation} />
      ) : (
        <EmptyState icon="git-compare" title={t('kinship.prompt')} text={t('kinship.promptText')} />
      )}
    </Screen>
  );
}
