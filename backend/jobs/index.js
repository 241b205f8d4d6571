import account from './account.js';
import alerts from './alerts.js';
import ask from './ask.js';
import calls from './calls.js';
import digests from './digests.js';
import imports from './imports.js';
import location from './location.js';
import media from './media.js';
import plan from './plan.js';
import signIn from './signIn.js';
import subscription from './subscription.js';
import tree from './tree.js';

/** Every timed job, by name; lib/sweep.js says what one declares. */
export default {
  ...account,
  ...alerts,
  ...ask,
  ...calls,
  ...digests,
  ...imports,
  ...location,
  ...media,
  ...plan,
  ...signIn,
  ...subscription,
  ...tree,
};
