import { useState } from 'react';
import { can } from '@porchlight/core/permissions';
import Button from '../../components/Button';
import MemberChoices from '../../components/MemberChoices';
import Sheet from '../../components/Sheet';
import Txt from '../../components/Txt';
import UpgradeNotice from '../../components/UpgradeNotice';
import useBlockedIds from '../../hooks/useBlockedIds';
import { useEntitlements, useMembers } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { getUpgradeText } from './callDisplay';

/**
 * Chooses whom to ring among `candidateIds`, up to the tier's call size less `occupiedCount`. `submit` holds the
 * props of the confirm button.
 */
export default function InviteePicker({
  title,
  candidateIds,
  occupiedCount,
  submit,
  onSubmit,
  onClose,
  children,
}) {
  const { callSize } = useEntitlements();
  const blockedIds = useBlockedIds();
  const candidates = useMembers().filter(
    (member) => candidateIds.includes(member.id) && can(member, 'call') && !blockedIds.includes(member.id),
  );
  const [selectedIds, setSelectedIds] = useState([]);
  const limit = Math.max(0, callSize - occupiedCount);
  const isLimitReached = selectedIds.length >= limit && candidates.length > limit;
  const upgradeText = isLimitReached ? getUpgradeText(callSize) : null;

  const footer = (
    <>
      {children}
      {Boolean(upgradeText) && <UpgradeNotice text={upgradeText} onNavigate={onClose} />}
      <Button {...submit} disabled={selectedIds.length === 0} onPress={() => onSubmit(selectedIds)} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Txt color="supporting">{t('call.picker.limit', { limit: callSize })}</Txt>
      <MemberChoices
        label={t('call.picker.count', { chosen: selectedIds.length, limit })}
        members={candidates}
        value={selectedIds}
        max={limit}
        onChange={setSelectedIds}
      />
    </Sheet>
  );
}
