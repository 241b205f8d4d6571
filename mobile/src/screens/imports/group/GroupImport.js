import FeedState from '../../../components/FeedState';
import Screen from '../../../components/Screen';
import { useIsAdmin } from '../../../hooks/useAdmin';
import useGroupDraft from '../../../hooks/useGroupDraft';
import useTree from '../../../hooks/useTree';
import { t } from '../../../i18n';
import ImportAccess from '../ImportAccess';
import GroupReview from './GroupReview';
import GroupSource from './GroupSource';

export default function GroupImport() {
  const groupDraft = useGroupDraft();
  const treeState = useTree();
  const isAdmin = useIsAdmin();
  const { rows } = groupDraft.draft;

  if (isAdmin && rows && treeState.tree) return <GroupReview groupDraft={groupDraft} tree={treeState.tree} />;
  return (
    <Screen title={t('imports.GroupImport')}>
      <ImportAccess>
        {rows ? <FeedState feed={treeState} /> : <GroupSource groupDraft={groupDraft} />}
      </ImportAccess>
    </Screen>
  );
}
