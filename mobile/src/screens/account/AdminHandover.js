import { useState } from 'react';
import Button from '../../components/Button';
import MemberChoices from '../../components/MemberChoices';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { setMemberRole } from '../../store/admin';
import Introduction from './Introduction';

/** Lets a sole admin promote one of `candidates`, which they must do before their membership can end. */
export default function AdminHandover({ candidates }) {
  const [selectedIds, setSelectedIds] = useState([]);
  const successor = candidates.find(({ id }) => selectedIds.includes(id));
  const name = successor?.displayName;
  const promotion = useThunk(() => setMemberRole(successor.id, 'admin'), {
    done: t('handover.done', { name }),
  });
  return (
    <>
      <Introduction icon="key" color="amber" title={t('handover.title')} text={t('handover.text')} />
      <MemberChoices
        single
        label={t('handover.label')}
        members={candidates}
        value={selectedIds}
        onChange={setSelectedIds}
      />
      <Button
        title={successor ? t('handover.confirm', { name }) : t('handover.choose')}
        disabled={!successor}
        busy={promotion.busy}
        onPress={promotion.run}
      />
    </>
  );
}
