import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { nameOf, useMe, useMember } from '../../../hooks/useFamily';
import useThunk from '../../../hooks/useThunk';
import useTreeClaims from '../../../hooks/useTreeClaims';
import { t } from '../../../i18n';
import { answerClaim, cancelClaim } from '../../../store/tree';
import { formatPersonName } from '../../../utils/persons';

function OwnClaimNotice() {
  const cancel = useThunk(cancelClaim);
  return (
    <Notice tone="info" icon="time" text={t('claim.pending')}>
      <Button small look="outline" title={t('claim.cancel')} busy={cancel.busy} onPress={cancel.run} />
    </Notice>
  );
}

function ClaimRequestNotice({ claim, person }) {
  const memberName = nameOf(useMember(claim.memberId));
  const answer = useThunk(answerClaim);
  return (
    <Notice
      tone="warning"
      icon="hand-left"
      text={t('claim.request', { memberName, name: formatPersonName(person) })}
    >
      <Button
        small
        title={t('claim.approve')}
        disabled={answer.busy}
        onPress={() => answer.run(claim, true)}
      />
      <Button
        small
        look="outline"
        title={t('claim.decline')}
        disabled={answer.busy}
        onPress={() => answer.run(claim, false)}
      />
    </Notice>
  );
}

export default function ClaimNotices({ person, tree }) {
  const me = useMe();
  return useTreeClaims(tree)
    .filter(({ personId }) => personId === person.id)
    .map((claim) =>
      claim.memberId === me.id ? (
        <OwnClaimNotice key={claim.id} />
      ) : (
        <ClaimRequestNotice key={claim.id} claim={claim} person={person} />
      ),
    );
}
