import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { queryAnswersByConversation, queryConversationsByMember } from '@porchlight/core/queries/ask';
import { explain } from '../i18n';
import { sendQuestion } from '../store/ask';
import { newId } from '../utils/ids';
import useDraft from './useDraft';
import { useMe } from './useFamily';
import useLive from './useLive';

const PAGE_SIZE = 20;
const EMPTY_QUESTION = { text: '', answerId: null };

export const useConversationHistory = () =>
  useLive(queryConversationsByMember(useMe().id), { pageSize: PAGE_SIZE });

/**
 * The open conversation. `turns` are `{id, question, text, sources}`, oldest first; the one that awaits its answer
 * has `isPending`. The question stays in the device's draft until it is answered.
 */
export default function useConversation() {
  const dispatch = useDispatch();
  const memberId = useMe().id;
  const { draft, change } = useDraft('ask', { ...EMPTY_QUESTION, conversationId: null });
  const [latestTurn, setLatestTurn] = useState(null);
  const [errorText, setErrorText] = useState(null);
  const query = draft.conversationId && queryAnswersByConversation(memberId, draft.conversationId);
  const feed = useLive(query, { pageSize: PAGE_SIZE });

  /** Resolves to the answer, or to null after a failure. */
  async function askQuestion(question) {
    // A retry reuses `answerId`, so the server answers it only once.
    const isRetry = question === draft.text && draft.answerId !== null;
    const answerId = isRetry ? draft.answerId : newId(memberId);
    const conversationId = draft.conversationId ?? newId(memberId);
    setErrorText(null);
    setLatestTurn({ id: answerId, question, isPending: true });
    try {
      await change({ text: question, answerId, conversationId });
      const answer = await dispatch(sendQuestion({ answerId, conversationId, question }));
      await change(EMPTY_QUESTION);
      setLatestTurn(answer);
      return answer;
    } catch (error) {
      setLatestTurn(null);
      setErrorText(explain(error));
      return null;
    }
  }

  /** Opens `conversationId`, or a new conversation if it is null. */
  function openConversation(conversationId) {
    setLatestTurn(null);
    setErrorText(null);
    change({ conversationId, answerId: null });
  }

  const turns = [...feed.docs].reverse();
  if (latestTurn && !turns.some(({ id }) => id === latestTurn.id)) turns.push(latestTurn);
  const isAsking = Boolean(latestTurn?.isPending);

  return {
    conversationId: draft.conversationId,
    feed,
    turns,
    isAsking,
    errorText,
    text: isAsking ? '' : draft.text,
    setText: (text) => change({ text, answerId: null }),
    askQuestion,
    openConversation,
  };
}
