import { personOf } from '@porchlight/core/tree';
import EmptyState from '../../components/EmptyState';
import FeedState from '../../components/FeedState';
import Screen from '../../components/Screen';
import useTree from '../../hooks/useTree';
import { t } from '../../i18n';

/** Renders `component` with `{person, treeState}` once `personId` is loaded, else the loading or missing state. */
export default function PersonLoader({ personId, component: Component }) {
  const treeState = useTree();
  const person = treeState.tree && personOf(treeState.tree, personId);
  if (person) return <Component key={personId} person={person} treeState={treeState} />;

  // The offline copy may predate this person.
  const status = treeState.status === 'cached' ? 'loading' : treeState.status;
  return (
    <Screen title={t('tree.title')}>
      <FeedState feed={{ ...treeState, status }}>
        <EmptyState icon="person-remove" title={t('person.missing')} text={t('person.missingText')} />
      </FeedState>
    </Screen>
  );
}
