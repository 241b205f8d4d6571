import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import FeedState from '../../components/FeedState';
import Screen from '../../components/Screen';
import useThunk from '../../hooks/useThunk';
import useTree from '../../hooks/useTree';
import { useSavedViewport } from '../../hooks/useTreeView';
import { t } from '../../i18n';
import { addSelfToTree } from '../../store/tree';
import TreeExplorer from './canvas/TreeExplorer';
import PersonPicker from './PersonPicker';
import TreeHeader from './TreeHeader';

export default function Tree({ navigation }) {
  const treeState = useTree();
  const savedViewport = useSavedViewport();
  const addSelf = useThunk(addSelfToTree);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const header = <TreeHeader treeState={treeState} onSearch={() => setIsSearchOpen(true)} />;

  return (
    <Screen wide glow scroll={false} header={header}>
      {treeState.tree?.persons.length > 0 ? (
        <TreeExplorer treeState={treeState} savedViewport={savedViewport} />
      ) : (
        <FeedState feed={treeState}>
          <EmptyState
            icon="git-network"
            title={t('tree.empty')}
            text={t('tree.emptyText')}
            action={{ title: t('tree.addSelf'), busy: addSelf.busy, onPress: addSelf.run }}
          />
        </FeedState>
      )}
      {isSearchOpen && (
        <PersonPicker
          title={t('tree.search.title')}
          onSelect={({ id }) => navigation.setParams({ personId: id, fromId: undefined })}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </Screen>
  );
}
