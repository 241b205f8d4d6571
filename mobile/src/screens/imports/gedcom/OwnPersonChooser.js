import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import useTask from '../../../hooks/useTask';
import useTree from '../../../hooks/useTree';
import { t } from '../../../i18n';
import { claimPerson } from '../../../store/tree';
import { formatPersonName } from '../../../utils/persons';
import PersonPicker from '../../tree/PersonPicker';

/** Lets the admin pick and confirm their own person. The confirmation is inline, as iOS cannot chain two modals. */
export default function OwnPersonChooser() {
  const dispatch = useDispatch();
  const { tree, ownPersonId } = useTree();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [person, setPerson] = useState(null);
  const [claimStatus, setClaimStatus] = useState(null);
  const claim = useTask(async () => setClaimStatus((await dispatch(claimPerson(person.id))).status));

  if (claimStatus) return <Notice tone="success" text={t(`claim.result.${claimStatus}`)} />;
  return (
    <>
      <RowGroup>
        <Row
          icon="person-circle"
          color="pink"
          title={t('gedcom.findMe')}
          detail={tree ? t('gedcom.findMeText') : t('common.loading')}
          disabled={!tree}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {person && (
        <Notice tone="info" text={t('gedcom.confirmMe', { name: formatPersonName(person) })}>
          <Button small title={t('person.claim.confirm')} busy={claim.busy} onPress={claim.run} />
          <Button small look="outline" title={t('common.cancel')} onPress={() => setPerson(null)} />
        </Notice>
      )}
      {isPickerOpen && (
        <PersonPicker
          title={t('gedcom.findMe')}
          excludedIds={[ownPersonId]}
          onSelect={setPerson}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
