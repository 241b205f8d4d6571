import Button from '../../components/Button';
import FeedState from '../../components/FeedState';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import WritingBar from '../../components/WritingBar';
import { useReplyDraft, useTicket } from '../../hooks/useHelp';
import useMarkAlertsRead from '../../hooks/useMarkAlertsRead';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { closeTicket } from '../../store/help';
import TicketMessage from './TicketMessage';
import TicketStatus from './TicketStatus';

function ReplyBar({ ticketId }) {
  const { text, setText, submitTask } = useReplyDraft(ticketId);
  return (
    <WritingBar
      label={t('help.replyLabel')}
      sendLabel={t('help.sendReply')}
      value={text}
      readOnly={submitTask.busy}
      onChangeText={setText}
      onSend={submitTask.run}
    />
  );
}

export default function Ticket({ route }) {
  const { ticketId } = route.params;
  useMarkAlertsRead(`/help/question/${ticketId}`);
  const feed = useTicket(ticketId);
  const closeTask = useThunk(closeTicket);
  const ticket = feed.doc;

  if (!ticket) {
    return (
      <Screen title={t('help.questionLabel')}>
        <FeedState feed={feed} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('help.questionLabel')}
      actions={<TicketStatus status={ticket.status} />}
      footer={<ReplyBar key={ticketId} ticketId={ticketId} />}
    >
      <TicketMessage message={{ authorRole: 'member', text: ticket.question, sentAt: ticket.createdAt }} />
      {ticket.messages.map((message) => (
        <TicketMessage key={message.id} message={message} />
      ))}
      <Txt kind="caption" center>
        {t(`help.statusHint.${ticket.status}`)}
      </Txt>
      {ticket.status !== 'closed' && (
        <Button
          look="outline"
          icon="checkmark"
          title={t('help.markSolved')}
          busy={closeTask.busy}
          onPress={() => closeTask.run(ticketId)}
        />
      )}
    </Screen>
  );
}
