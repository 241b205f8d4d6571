import account from './account.js';
import admin from './admin.js';
import albums from './albums.js';
import alerts from './alerts.js';
import ask from './ask.js';
import calls from './calls.js';
import chat from './chat.js';
import help from './help.js';
import households from './households.js';
import imports from './imports.js';
import joining from './joining.js';
import location from './location.js';
import media from './media.js';
import plan from './plan.js';
import sessions from './sessions.js';
import reports from './reports.js';
import signIn from './signIn.js';
import signedOutStops from './signedOutStops.js';
import stories from './stories.js';
import subscription from './subscription.js';
import support from './support.js';
import tree from './tree.js';
import wall from './wall.js';

/** Every action, by name; lib/router.js says what one declares. */
export default {
  ...account,
  ...admin,
  ...albums,
  ...alerts,
  ...ask,
  ...calls,
  ...chat,
  ...help,
  ...households,
  ...imports,
  ...joining,
  ...location,
  ...media,
  ...plan,
  ...sessions,
  ...reports,
  ...signIn,
  ...signedOutStops,
  ...stories,
  ...subscription,
  ...support,
  ...tree,
  ...wall,
};
