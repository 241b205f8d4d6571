import * as z from 'zod';
import { QUESTION_MAX, RECORDING_BYTES_MAX, RECORDING_SECONDS_MAX } from '@porchlight/core/ask/limits';
import { idField, lineField } from '@porchlight/core/fields';
import { isOwnedBy } from '@porchlight/core/ids';
import { queryAnswersByConversation } from '@porchlight/core/queries/ask';
import { refuseUnless } from '@porchlight/core/refusal';
import { requireAiPlan, runWithinDailyLimit } from '../models/aiAccess.js';
import { createAnswer, deleteAnswers } from '../models/ask/answers.js';
import { transcribeQuestion } from '../models/ask/transcription.js';
import { getSettingsPath } from '../models/memberSettings.js';

async function requireConsent({ family, uid }) {
  const settings = await family.get(getSettingsPath(uid, 'ask'));
  refuseUnless(settings?.hasConsented, 'askConsentRequired');
}

export default {
  'ask.setConsent': {
    access: 'member',
    input: z.object({ hasConsented: z.boolean() }),
    async run({ family, uid, now }, { hasConsented }) {
      await family.ref(getSettingsPath(uid, 'ask')).set({ hasConsented, answeredAt: new Date(now) });
    },
  },

  'ask.sendQuestion': {
    access: 'member',
    input: z.object({ answerId: idField, conversationId: idField, question: lineField(QUESTION_MAX) }),
    async run(ctx, input) {
      refuseUnless(isOwnedBy(input.answerId, ctx.uid), 'notAllowed');
      await requireAiPlan(ctx);
      await requireConsent(ctx);
      // A retry after a lost response returns the stored answer.
      const answer =
        (await ctx.family.get(`answers/${input.answerId}`)) ??
        (await runWithinDailyLimit(ctx, 'question', () => createAnswer(ctx, input)));
      const { id, question, text, sources, isRedacted } = answer;
      return { id, question, text, sources, isRedacted };
    },
  },

  'ask.transcribe': {
    access: 'member',
    input: z.object({ audioBase64: z.string(), contentType: z.enum(['audio/mp4', 'audio/webm']) }),
    async run(ctx, { audioBase64, contentType }) {
      const entitlements = await requireAiPlan(ctx);
      refuseUnless(entitlements.voice, 'voicePlanRequired');
      await requireConsent(ctx);
      const audio = Buffer.from(audioBase64, 'base64');
      refuseUnless(audio.length > 0, 'voiceSilent');
      refuseUnless(audio.length <= RECORDING_BYTES_MAX, 'voiceTooLong', { limit: RECORDING_SECONDS_MAX });
      const text = await runWithinDailyLimit(ctx, 'transcription', () =>
        transcribeQuestion(ctx, audio, contentType),
      );
      return { text };
    },
  },

  'ask.deleteConversation': {
    access: 'member',
    input: z.object({ conversationId: idField }),
    run: (ctx, { conversationId }) => deleteAnswers(ctx, queryAnswersByConversation(ctx.uid, conversationId)),
  },
};
