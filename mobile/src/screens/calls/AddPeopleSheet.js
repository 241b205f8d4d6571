import { isSeatedOrRinging } from '@porchlight/core/calls';
import Notice from '../../components/Notice';
import { useChannel } from '../../hooks/useChannels';
import { useMembers } from '../../hooks/useFamily';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { inviteToCall } from '../../store/calls/actions';
import InviteePicker from './InviteePicker';

/** Rings more people into `call`: any member for a one-to-one call, and the group's members for a group call. */
export default function AddPeopleSheet({ call, onClose }) {
  const invite = useThunk(inviteToCall, { inline: true });
  const familyMemberIds = useMembers().map((member) => member.id);
  const { channel } = useChannel(call.channelId);
  const eligibleIds = call.isDirect ? familyMemberIds : (channel?.memberIds ?? []);

  async function submitInvitations(inviteeIds) {
    if (await invite.run(call.id, inviteeIds)) onClose();
  }

  return (
    <InviteePicker
      title={t('call.picker.add')}
      candidateIds={eligibleIds.filter((memberId) => !isSeatedOrRinging(call, memberId))}
      occupiedCount={call.participants.length + call.ringingIds.length}
      submit={{ title: t('call.picker.ring'), icon: 'call', busy: invite.busy }}
      onSubmit={submitInvitations}
      onClose={onClose}
    >
      <Notice text={invite.error} />
    </InviteePicker>
  );
}
