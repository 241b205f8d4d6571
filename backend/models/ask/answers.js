import { CONVERSATION_RETENTION_MS, HISTORY_TURNS_MAX } from '@porchlight/core/ask/limits';
import { ASK_INSTRUCTIONS, buildMessages, parseReply } from '@porchlight/core/ask/prompt';
import { queryAnswersByConversation } from '@porchlight/core/queries/ask';
import { refuseUnless } from '@porchlight/core/refusal';
import { deleteDocuments } from '../../lib/batches.js';
import { loadQuestionContext } from './context.js';
import { redactAnswerIfHidden } from './redaction.js';

const ANSWER_TOKENS_MAX = 450;

/** Asks the AI the caller's `question`, then stores and returns the answer. The caller checks tier and consent. */
export async function createAnswer(ctx, { answerId, conversationId, question }) {
  const { family, services, uid, now } = ctx;
  const earlierAnswers = await family.list({
    ...queryAnswersByConversation(uid, conversationId),
    limit: HISTORY_TURNS_MAX,
  });
  const { facts, history, today, contextPaths } = await loadQuestionContext(ctx, question, earlierAnswers);
  const reply = await services.ai.write({
    userId: uid,
    instructions: ASK_INSTRUCTIONS,
    messages: buildMessages({ question, facts, history, today }),
    maxTokens: ANSWER_TOKENS_MAX,
  });
  const { text, sources } = parseReply(reply, facts);
  refuseUnless(text, 'aiEmpty');

  const answer = {
    memberId: uid,
    conversationId,
    isFirst: earlierAnswers.length === 0,
    question,
    text,
    sources,
    contextPaths,
    isRedacted: false,
    createdAt: new Date(now),
    // All answers of a conversation expire together.
    expiresAt: new Date(earlierAnswers[0]?.expiresAt ?? now + CONVERSATION_RETENTION_MS),
  };
  await family.ref(`answers/${answerId}`).set(answer);
  // The triggers cannot find this answer if a source was hidden while the AI request was in flight.
  return redactAnswerIfHidden(ctx, { ...answer, id: answerId });
}

/** Deletes the answers matched by the catalogue entry `query`. */
export async function deleteAnswers({ db, family }, query) {
  for await (const snapshots of family.pages(query)) {
    const refs = snapshots.map(({ ref }) => ref);
    await deleteDocuments(db, refs);
  }
}
