import account from '../screens/account';
import admin from '../screens/admin';
import albums from '../screens/albums';
import alerts from '../screens/alerts';
import ask from '../screens/ask';
import calls from '../screens/calls';
import chat from '../screens/chat';
import digests from '../screens/digests';
import entry from '../screens/entry';
import help from '../screens/help';
import imports from '../screens/imports';
import location from '../screens/location';
import more from '../screens/more';
import plan from '../screens/plan';
import shell from '../screens/shell';
import sparks from '../screens/sparks';
import stories from '../screens/stories';
import subscription from '../screens/subscription';
import tree from '../screens/tree';
import wall from '../screens/wall';

/**
 * Each area of the app declares any of:
 * - `tab`: `{name, path, icon, screen, useBadge}`. Tabs follow the order below.
 * - `routes`: `[{name, path, screen, stages, rises}]`. `screen` loads the component when it is first opened, and
 *   `stages` says who can open it: members, unless it lists signedOut or noFamily. A route closes when the stage
 *   changes, unless it sets `persistsAcrossStages`.
 * - `Banner`: drawn above every screen, at every stage.
 * - `Companion`: mounted for as long as a member is signed in.
 */
const AREAS = [
  entry,
  wall,
  chat,
  tree,
  plan,
  more,
  admin,
  subscription,
  alerts,
  sparks,
  albums,
  imports,
  calls,
  location,
  digests,
  ask,
  stories,
  account,
  help,
  shell,
];

const all = (part) => AREAS.flatMap((area) => area[part] ?? []);

export const TABS = all('tab');
export const ROUTES = all('routes');
export const BANNERS = all('Banner');
export const COMPANIONS = all('Companion');
