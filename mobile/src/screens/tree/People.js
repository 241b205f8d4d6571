import FeedState from '../../components/FeedState';
import Screen, { useBottomClearance } from '../../components/Screen';
import useTree from '../../hooks/useTree';
import { t } from '../../i18n';
import PersonList from './PersonList';

/** The tree as a list, for screen readers and keyboards. */
export default function People({ navigation }) {
  const treeState = useTree();
  const bottomInset = useBottomClearance();
  const openPerson = ({ id }) => navigation.navigate('Person', { personId: id });
  return (
    <Screen scroll={false} title={t('tree.people')}>
      {treeState.tree ? (
        <PersonList treeState={treeState} bottomInset={bottomInset} onSelect={openPerson} />
      ) : (
        <FeedState feed={treeState} />
      )}
    </Screen>
  );
}
