import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PARENT_KINDS, SPOUSE_KINDS } from '@porchlight/core/tree';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import Sheet from '../../../components/Sheet';
import Txt from '../../../components/Txt';
import Withheld from '../../../components/Withheld';
import useTask from '../../../hooks/useTask';
import useTreeEdit from '../../../hooks/useTreeEdit';
import { t } from '../../../i18n';
import { formatPersonName } from '../../../utils/persons';
import LabeledChips from '../forms/LabeledChips';
import PersonAvatar from '../PersonAvatar';
import PersonLoader from '../PersonLoader';
import UndoBar from '../UndoBar';
import { listLinkedRelatives } from './relativeGroups';

function LinkSheet({ person, relative, onClose }) {
  const saveEdit = useTreeEdit();
  const [kind, setKind] = useState(relative.kind);
  const { id: relationId, type } = relative.relation;
  const names = { name: formatPersonName(person), otherName: formatPersonName(relative.person) };
  const save = useTask(
    () =>
      saveEdit('tree.setRelationKind', { relationId, kind }, t('tree.edit.relinked', names)).then(onClose),
    { inline: true },
  );
  const unlink = useTask(
    () => saveEdit('tree.deleteRelation', { relationId }, t('tree.edit.unlinked', names)).then(onClose),
    { inline: true },
  );

  return (
    <Sheet title={t('person.links.pair', names)} onClose={onClose}>
      <LabeledChips
        label={type === 'parent' ? t('relative.parentKind') : t('relative.unionKind')}
        values={type === 'parent' ? PARENT_KINDS : SPOUSE_KINDS}
        value={kind}
        onChange={setKind}
      />
      <Notice text={save.error ?? unlink.error} />
      <Button
        title={t('common.save')}
        disabled={kind === relative.kind}
        busy={save.busy}
        onPress={save.run}
      />
      <Button
        look="outline"
        icon="unlink"
        title={t('person.links.unlink')}
        busy={unlink.busy}
        onPress={unlink.run}
      />
    </Sheet>
  );
}

function LinkList({ person, treeState: { tree } }) {
  const [selectedRelative, setSelectedRelative] = useState(null);
  const relatives = listLinkedRelatives(tree, person.id);
  const name = formatPersonName(person);

  return (
    <Screen title={t('person.links.title')} footer={<UndoBar style={styles.undoBar} />}>
      {relatives.length === 0 ? (
        <EmptyState
          icon="unlink"
          title={t('person.links.none')}
          text={t('person.links.noneText', { name })}
        />
      ) : (
        <Withheld permission="editTree">
          <Txt color="supporting">{t('person.links.hint', { name })}</Txt>
          <RowGroup>
            {relatives.map((relative) => (
              <Row
                key={relative.relation.id}
                leading={<PersonAvatar person={relative.person} size={34} />}
                title={formatPersonName(relative.person)}
                detail={relative.termText}
                onPress={() => setSelectedRelative(relative)}
              />
            ))}
          </RowGroup>
        </Withheld>
      )}
      {selectedRelative && (
        <LinkSheet person={person} relative={selectedRelative} onClose={() => setSelectedRelative(null)} />
      )}
    </Screen>
  );
}

export default function PersonLinks({ route }) {
  return <PersonLoader personId={route.params.personId} component={LinkList} />;
}

const styles = StyleSheet.create({
  undoBar: { marginHorizontal: 16, marginVertical: 8 },
});
