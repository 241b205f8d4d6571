import { can } from '@porchlight/core/permissions';
import MemberChoices from '../../components/MemberChoices';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import useOtherMembers from './useOtherMembers';

/** `savedViewerIds` stay listed even without the viewLocation permission, so that they can be removed. */
export default function ViewerChoices({ value, onChange, savedViewerIds = [] }) {
  const otherMembers = useOtherMembers();
  const members = otherMembers.filter(
    (member) => can(member, 'viewLocation') || savedViewerIds.includes(member.id),
  );
  const hiddenCount = otherMembers.length - members.length;
  return (
    <>
      <MemberChoices label={t('location.viewers')} members={members} value={value} onChange={onChange} />
      {hiddenCount > 0 && <Txt kind="caption">{t('location.viewersHidden', { count: hiddenCount })}</Txt>}
    </>
  );
}
