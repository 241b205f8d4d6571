import alerts from './alerts.js';
import ask from './ask.js';
import calls from './calls.js';
import chat from './chat.js';
import digests from './digests.js';
import location from './location.js';
import media from './media.js';
import plan from './plan.js';
import stories from './stories.js';
import subscription from './subscription.js';
import tree from './tree.js';
import wall from './wall.js';
import wallAlerts from './wallAlerts.js';

/**
 * Each is `{document, run(ctx, {before, after, params, eventId})}`, for a path inside a family. A trigger runs at
 * least once and in any order.
 */
export default [
  ...alerts,
  ...ask,
  ...calls,
  ...chat,
  ...digests,
  ...location,
  ...media,
  ...plan,
  ...stories,
  ...subscription,
  ...tree,
  ...wall,
  ...wallAlerts,
];
