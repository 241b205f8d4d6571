import { useState } from 'react';
import Button from '../../components/Button';
import ChoiceRow from '../../components/ChoiceRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import { useOpenHouseholds } from '../../hooks/useAdmin';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { assignHousehold } from '../../store/admin';
import HouseholdExitWarning from './HouseholdExitWarning';

export default function HouseholdPickerSheet({ member, onManage, onClose }) {
  const [selectedId, setSelectedId] = useState(member.householdId);
  const households = useOpenHouseholds().docs;
  const assign = useThunk(assignHousehold, { inline: true });
  const hasChanged = selectedId !== member.householdId;

  async function saveSelection() {
    if (await assign.run(member.id, selectedId)) onClose();
  }

  const footer = (
    <>
      {hasChanged && <HouseholdExitWarning member={member} />}
      <Notice text={assign.error} />
      <Button title={t('common.save')} disabled={!hasChanged} busy={assign.busy} onPress={saveSelection} />
    </>
  );

  return (
    <Sheet
      title={t('households.chooseTitle', { name: member.displayName })}
      footer={footer}
      onClose={onClose}
    >
      <RowGroup>
        {households.map(({ id, name, memberIds }) => (
          <ChoiceRow
            key={id}
            icon="home"
            title={name}
            detail={t('member.count', { count: memberIds.length })}
            checked={id === selectedId}
            onPress={() => setSelectedId(id)}
          />
        ))}
        <ChoiceRow
          icon="person"
          color="supporting"
          title={t('members.noHousehold')}
          checked={selectedId === null}
          onPress={() => setSelectedId(null)}
        />
      </RowGroup>
      <Button look="quiet" title={t('households.manage')} onPress={onManage} />
    </Sheet>
  );
}
