import * as z from 'zod';
import { idField } from '@porchlight/core/fields';
import { STORY_TEXT_MAX, STORY_TITLE_MAX, SUGGESTION_KINDS } from '@porchlight/core/stories/limits';
import { requireAiPlan } from '../models/aiAccess.js';
import { answerConsent, requestConsent } from '../models/stories/consents.js';
import {
  createSuggestion,
  deleteStory,
  dismissConflict,
  publishStory,
  saveDraft,
  unpublishStory,
} from '../models/stories/stories.js';

// Not trimmed, because a draft is saved while the author is typing.
const storyTextField = z.string().max(STORY_TEXT_MAX, 'tooLong');
const storyInput = z.object({ storyId: idField });
const draftInput = storyInput.extend({
  title: z.string().max(STORY_TITLE_MAX, 'tooLong'),
  text: storyTextField,
  editedAt: z.int().nonnegative(),
  baseEditedAt: z.int().nonnegative(),
  branchId: idField.nullable(),
});

export default {
  'story.requestConsent': {
    access: 'member',
    input: z.object({ personId: idField }),
    rate: { limit: 30, minutes: 60 },
    async run(ctx, input) {
      await requireAiPlan(ctx);
      return requestConsent(ctx, input);
    },
  },

  'story.answerConsent': {
    access: 'member',
    input: storyInput.extend({ status: z.enum(['granted', 'declined']) }),
    run: answerConsent,
  },

  // Needs no plan, so that a draft written offline is not lost to a lapse.
  'story.saveDraft': { access: 'member', input: draftInput, run: saveDraft },

  'story.suggest': {
    access: 'member',
    input: storyInput.extend({ kind: z.enum(SUGGESTION_KINDS), text: storyTextField.default('') }),
    async run(ctx, input) {
      await requireAiPlan(ctx);
      return createSuggestion(ctx, input);
    },
  },

  'story.publish': {
    access: 'member',
    input: draftInput,
    rate: { limit: 30, minutes: 60 },
    async run(ctx, input) {
      await requireAiPlan(ctx);
      return publishStory(ctx, input);
    },
  },

  'story.dismissConflict': { access: 'member', input: storyInput, run: dismissConflict },
  'story.unpublish': { access: 'member', input: storyInput, run: unpublishStory },
  'story.delete': { access: 'member', input: storyInput, run: deleteStory },
};
