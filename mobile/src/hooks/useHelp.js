import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { queryReportsByReviewer, queryTicket, queryTicketsByMember } from '@porchlight/core/queries/help';
import { askQuestion, fetchReportMedia, replyToTicket } from '../store/help';
import { newId } from '../utils/ids';
import useDraft from './useDraft';
import { useMe } from './useFamily';
import useLive from './useLive';
import useTask from './useTask';

const PAGE_SIZE = 20;

export const useTickets = () => useLive(queryTicketsByMember(useMe().id), { pageSize: PAGE_SIZE });
export const useTicket = (ticketId) => useLive(queryTicket(ticketId));

export const useReports = () =>
  useLive(queryReportsByReviewer(useMe().id), { pageSize: PAGE_SIZE, cache: false });

export function useQuestionDraft() {
  const dispatch = useDispatch();
  const { draft, change, clear } = useDraft('help-question', { text: '' });
  const submitTask = useTask(() => dispatch(askQuestion(draft.text)).then(clear), { inline: true });
  return { text: draft.text, setText: (text) => change({ text }), submitTask };
}

export function useReplyDraft(ticketId) {
  const dispatch = useDispatch();
  const me = useMe();
  const { draft, change, clear } = useDraft(`help-reply-${ticketId}`, { text: '', messageId: null });
  const submitTask = useTask(() => dispatch(replyToTicket(ticketId, draft)).then(clear));
  return { text: draft.text, setText: (text) => change({ text, messageId: newId(me.id) }), submitTask };
}

/** `files` is null until `loadTask` has fetched the report's signed URLs. */
export function useReportMedia(reportId) {
  const dispatch = useDispatch();
  const [files, setFiles] = useState(null);
  const loadTask = useTask(async () => setFiles(await dispatch(fetchReportMedia(reportId))));
  return { files, loadTask };
}
