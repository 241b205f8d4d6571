import account from './account';
import admin from './admin';
import albums from './albums';
import alerts from './alerts';
import ask from './ask';
import calls from './calls';
import chat from './chat';
import common from './common';
import digests from './digests';
import entry from './entry';
import help from './help';
import imports from './imports';
import legal from './legal';
import location from './location';
import media from './media';
import more from './more';
import plan from './plan';
import sparks from './sparks';
import stories from './stories';
import subscription from './subscription';
import tree from './tree';
import wall from './wall';

export default {
  ...account,
  ...admin,
  ...albums,
  ...alerts,
  ...ask,
  ...calls,
  ...chat,
  ...common,
  ...digests,
  ...entry,
  ...help,
  ...imports,
  ...legal,
  ...location,
  ...media,
  ...more,
  ...plan,
  ...sparks,
  ...stories,
  ...subscription,
  ...tree,
  ...wall,
};
