import { useState } from 'react';
import Button from '../../components/Button';
import MemberChoices from '../../components/MemberChoices';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { useMembers } from '../../hooks/useFamily';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { assignHousehold } from '../../store/admin';
import HouseholdExitWarning from './HouseholdExitWarning';

export default function AddToHouseholdSheet({ household, onClose }) {
  const [selectedIds, setSelectedIds] = useState([]);
  const candidates = useMembers().filter((member) => member.householdId !== household.id);
  const selectedMember = candidates.find((member) => selectedIds.includes(member.id));
  const assign = useThunk(assignHousehold, { inline: true });

  async function addSelectedMember() {
    if (await assign.run(selectedMember.id, household.id)) onClose();
  }

  const footer = (
    <>
      {selectedMember && <HouseholdExitWarning member={selectedMember} />}
      <Notice text={assign.error} />
      <Button
        title={t('households.addConfirm')}
        disabled={!selectedMember}
        busy={assign.busy}
        onPress={addSelectedMember}
      />
    </>
  );

  return (
    <Sheet title={t('households.addTitle', { name: household.name })} footer={footer} onClose={onClose}>
      <MemberChoices single members={candidates} value={selectedIds} onChange={setSelectedIds} />
    </Sheet>
  );
}
