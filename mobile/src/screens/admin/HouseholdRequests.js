import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useHousehold, useHouseholdRequests, useIsAdmin } from '../../hooks/useAdmin';
import { nameOf, useMe, useMember } from '../../hooks/useFamily';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { answerHouseholdRequest, cancelHouseholdRequest } from '../../store/admin';

function useRequestNames(request) {
  return {
    member: nameOf(useMember(request.memberId)),
    admin: nameOf(useMember(request.requestedBy)),
    name: useHousehold(request.householdId)?.name ?? '…',
  };
}

function IncomingRequest({ request }) {
  const names = useRequestNames(request);
  const accept = useThunk(() => answerHouseholdRequest(request.memberId, true), {
    done: t('households.moved'),
  });
  const decline = useThunk(() => answerHouseholdRequest(request.memberId, false));
  const isSelfRequest = request.memberId === request.requestedBy;
  const question = isSelfRequest ? t('householdRequest.join', names) : t('householdRequest.add', names);
  return (
    <Notice tone="warning" icon="home" text={`${question} ${t('householdRequest.consequence')}`}>
      <Button
        small
        title={t('householdRequest.accept')}
        busy={accept.busy}
        disabled={decline.busy}
        onPress={accept.run}
      />
      <Button
        small
        look="outline"
        title={t('householdRequest.decline')}
        busy={decline.busy}
        disabled={accept.busy}
        onPress={decline.run}
      />
    </Notice>
  );
}

function PendingRequest({ request }) {
  const names = useRequestNames(request);
  const isAdmin = useIsAdmin();
  const cancel = useThunk(() => cancelHouseholdRequest(request.memberId));
  return (
    <Notice tone="info" icon="hourglass" text={t('householdRequest.pending', names)}>
      {isAdmin && (
        <Button
          small
          look="outline"
          title={t('householdRequest.cancel')}
          busy={cancel.busy}
          onPress={cancel.run}
        />
      )}
    </Notice>
  );
}

/** Lists the pending household requests that match `filter`. Members of the requested household can answer. */
export default function HouseholdRequests({ filter = () => true }) {
  const { householdId } = useMe();
  return useHouseholdRequests()
    .filter(filter)
    .map((request) =>
      request.householdId === householdId ? (
        <IncomingRequest key={request.id} request={request} />
      ) : (
        <PendingRequest key={request.id} request={request} />
      ),
    );
}
