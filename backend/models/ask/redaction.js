import { canSee } from '@porchlight/core/audience';
import { collectionOf } from '@porchlight/core/ids';
import { canSeeEvent } from '@porchlight/core/plan/events';
import { canSeeTask } from '@porchlight/core/plan/tasks';
import { queryAnswersByContextPath, queryAnswersByMember } from '@porchlight/core/queries/ask';
import { runAll } from '../../lib/runAll.js';

const VISIBILITY_CHECKS = { posts: canSee, events: canSeeEvent, tasks: canSeeTask };
const REDACTED_FIELDS = { text: '', sources: [], contextPaths: [], isRedacted: true };

/** Returns true if every document at `paths` exists and is visible to the member `memberId`. */
async function canSeeAll({ family }, memberId, paths) {
  const [member, ...documents] = await family.getAll([`members/${memberId}`, ...paths]);
  return paths.every((path, index) => VISIBILITY_CHECKS[collectionOf(path)](documents[index], member));
}

/** Clears the text of `answer` if its member can no longer see one of `paths`. Returns the resulting answer. */
export async function redactAnswerIfHidden(ctx, answer, paths = answer.contextPaths) {
  if (await canSeeAll(ctx, answer.memberId, paths)) return answer;
  const { db, family } = ctx;
  const answerPath = `answers/${answer.id}`;
  await db.runTransaction(async (tx) => {
    if (await family.get(answerPath, tx)) tx.update(family.ref(answerPath), REDACTED_FIELDS);
  });
  return { ...answer, ...REDACTED_FIELDS };
}

export async function redactAnswersBySource(ctx, sourcePath) {
  const answers = await ctx.family.list(queryAnswersByContextPath(sourcePath));
  await runAll(answers, (answer) => redactAnswerIfHidden(ctx, answer, [sourcePath]));
}

export async function redactAnswersByMember(ctx, memberId) {
  const answers = await ctx.family.list(queryAnswersByMember(memberId));
  await runAll(answers, (answer) => redactAnswerIfHidden(ctx, answer));
}
