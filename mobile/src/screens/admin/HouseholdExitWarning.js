import Notice from '../../components/Notice';
import { useHousehold } from '../../hooks/useAdmin';
import { t } from '../../i18n';

/** States what happens when `member` leaves their current household. Renders nothing if they have none. */
export default function HouseholdExitWarning({ member }) {
  const household = useHousehold(member.householdId);
  if (!household) return null;
  const textValues = { member: member.displayName, name: household.name };
  const isLastMember = household.memberIds.length === 1;
  const text = isLastMember
    ? t('households.lastMemberWarning', textValues)
    : t('households.leaveWarning', textValues);
  return <Notice tone="warning" text={text} />;
}
