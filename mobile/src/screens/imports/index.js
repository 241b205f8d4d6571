import { handoffLink } from '../../device/handoffLink';
import getBrowserPage from './getBrowserPage';
import ResumeGroupImport from './group/ResumeGroupImport';
import HandoffPrompt from './HandoffPrompt';
import { BROWSER_PATHS } from './paths';

const createBrowserRoute = (name) => ({
  name,
  path: BROWSER_PATHS[name],
  screen: () => getBrowserPage(name),
});

export default {
  routes: [
    { name: 'Imports', path: 'import', screen: () => require('./Imports').default },
    createBrowserRoute('GedcomUpload'),
    {
      name: 'GedcomImport',
      path: 'import/tree/:importId',
      screen: () => require('./gedcom/GedcomImport').default,
    },
    createBrowserRoute('GroupImport'),
    {
      name: 'GroupInvites',
      path: 'import/group/:importId',
      screen: () => require('./group/GroupInvites').default,
    },
    { ...createBrowserRoute('StartFromGroup'), stages: ['noFamily'] },
  ],
  Banner: handoffLink ? HandoffPrompt : null,
  Companion: ResumeGroupImport,
};
