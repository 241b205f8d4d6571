import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildSearchIndex, searchPersons } from '@porchlight/core/tree/search';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import ListCell from '../../components/ListCell';
import Row from '../../components/Row';
import { t } from '../../i18n';
import { capitalizeText, formatLifespan, formatOwnKinship, formatPersonName } from '../../utils/persons';
import PersonAvatar from './PersonAvatar';

const getPersonId = ({ id }) => id;

/** A searchable list of everyone in the tree except `excludedIds`. `treeState` is a loaded `useTree` result. */
export default function PersonList({ treeState, excludedIds = [], bottomInset = 0, onSelect }) {
  const { tree } = treeState;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchIndex = useMemo(() => buildSearchIndex(tree), [tree]);
  const matches = useMemo(() => searchPersons(searchIndex, deferredQuery), [deferredQuery, searchIndex]);

  function renderPerson({ item: person }) {
    const details = [capitalizeText(formatOwnKinship(treeState, person.id)), formatLifespan(person)];
    return (
      <Row
        leading={<PersonAvatar person={person} size={44} />}
        title={formatPersonName(person)}
        detail={details.filter(Boolean).join(' · ')}
        onPress={() => onSelect(person)}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <Field
          icon="search"
          label={t('tree.search.field')}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        CellRendererComponent={ListCell}
        data={matches.filter(({ id }) => !excludedIds.includes(id))}
        keyExtractor={getPersonId}
        renderItem={renderPerson}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottomInset + 16 }}
        ListEmptyComponent={
          <EmptyState icon="search" title={t('tree.search.none')} text={t('tree.search.noneText')} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 16, paddingVertical: 12 },
});
