import { buildEventFact, buildPostFact, buildTaskFact } from '@porchlight/core/ask/activityFacts';
import { SOURCE_LIMITS } from '@porchlight/core/ask/limits';
import { selectFacts } from '@porchlight/core/ask/prompt';
import { buildBirthdayFacts, buildKinshipFacts } from '@porchlight/core/ask/treeFacts';
import { formatDateKey } from '@porchlight/core/dateKeys';
import { queryBlocksByMember } from '@porchlight/core/queries/blocks';
import { allMembers } from '@porchlight/core/queries/family';
import { queryCurrentEvents, queryCurrentTasks } from '@porchlight/core/queries/plan';
import { postsFor } from '@porchlight/core/queries/wall';
import { getMemberTimeZone } from '../memberSettings.js';
import { loadTree } from '../tree/index.js';

/** Reads with the same queries as the caller's own screens, and omits the members whom the caller has blocked. */
async function loadVisibleActivity({ family, member }) {
  const [posts, sparks, events, tasks, blocks] = await Promise.all([
    family.list({ ...postsFor(member, 'post'), limit: SOURCE_LIMITS.posts }),
    family.list({ ...postsFor(member, 'spark'), limit: SOURCE_LIMITS.sparks }),
    family.list({ ...queryCurrentEvents(member.id), limit: SOURCE_LIMITS.events }),
    family.list({ ...queryCurrentTasks(member.id), limit: SOURCE_LIMITS.tasks }),
    family.list(queryBlocksByMember(member.id)),
  ]);
  const blockedIds = new Set(blocks.map(({ id }) => id));
  return {
    posts: [...posts, ...sparks].filter(({ authorId }) => !blockedIds.has(authorId)),
    events: events.filter(({ creatorId }) => !blockedIds.has(creatorId)),
    tasks: tasks.filter(({ creatorId }) => !blockedIds.has(creatorId)),
  };
}

// Facts of equal relevance keep this order, so the few posts are not displaced by many events.
const buildActivityFacts = ({ posts, events, tasks }, options) => [
  ...posts.map((post) => ({ ...buildPostFact(post, options), path: `posts/${post.id}` })),
  ...events.map((event) => ({ ...buildEventFact(event, options), path: `events/${event.id}` })),
  ...tasks.map((task) => ({ ...buildTaskFact(task, options), path: `tasks/${task.id}` })),
];

/**
 * Returns `{facts, history, today, contextPaths}` for the caller's `question`. `earlierAnswers` is newest first.
 * `contextPaths` lists every post, event and task that the AI can learn of, from the facts or the history.
 */
export async function loadQuestionContext(ctx, question, earlierAnswers) {
  const [activity, members, timeZone, { tree }] = await Promise.all([
    loadVisibleActivity(ctx),
    ctx.family.list(allMembers()),
    getMemberTimeZone(ctx, ctx.uid),
    loadTree(ctx),
  ]);
  const today = formatDateKey(ctx.now, timeZone);
  const activityFacts = buildActivityFacts(activity, { members, timeZone });
  // A follow-up such as "When was she born?" refers to a name in an earlier question.
  const questionsText = [question, ...earlierAnswers.map((answer) => answer.question)].join(' ');
  const facts = selectFacts(
    [
      ...activityFacts,
      ...buildBirthdayFacts(tree, ctx.uid, { members, today }),
      ...buildKinshipFacts(tree, ctx.uid, questionsText),
    ],
    question,
  );

  const visiblePaths = new Set(activityFacts.map(({ path }) => path));
  const history = earlierAnswers
    .filter(
      ({ isRedacted, contextPaths }) => !isRedacted && contextPaths.every((path) => visiblePaths.has(path)),
    )
    .reverse();
  const paths = [
    ...facts.flatMap(({ path }) => path ?? []),
    ...history.flatMap((answer) => answer.contextPaths),
  ];
  return { facts, history, today, contextPaths: [...new Set(paths)] };
}
