import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import useGroupDraft from '../../../hooks/useGroupDraft';
import { t } from '../../../i18n';
import { foundFamily } from '../../../store/entry';
import NewcomerForm from '../../entry/NewcomerForm';
import GroupSource from './GroupSource';

function FamilyForm({ groupDraft: { draft, change, clear } }) {
  const dispatch = useDispatch();

  // Creating the family replaces every route, so `ResumeGroupImport` opens the review from the saved draft.
  async function handleSubmit(values) {
    await change({ isStartingFamily: true });
    await dispatch(foundFamily(values));
  }

  return (
    <>
      <Notice tone="success" text={t('groupImport.foundBeforeFamily', { count: draft.rows.length })}>
        <Button small look="outline" title={t('groupImport.restart')} onPress={clear} />
      </Notice>
      <NewcomerForm
        founding
        suggestedFamilyName={draft.groupName}
        submit={t('found.submit')}
        onSubmit={handleSubmit}
      />
    </>
  );
}

export default function StartFromGroup() {
  const groupDraft = useGroupDraft();
  return (
    <Screen glow title={t('imports.StartFromGroup')}>
      {groupDraft.draft.rows ? (
        <FamilyForm groupDraft={groupDraft} />
      ) : (
        <GroupSource groupDraft={groupDraft} />
      )}
    </Screen>
  );
}
