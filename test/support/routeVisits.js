import { FAMILY_CHANNEL_ID } from '@porchlight/core/chat';

const findId = async (family, from, isMatch = () => true) => (await family.list({ from })).find(isMatch).id;
const findPostId = (family) => findId(family, 'posts', ({ text }) => text.startsWith('Sunset'));
const findMemberId = (family) =>
  findId(family, 'members', ({ displayName }) => displayName.startsWith('Ada'));

const getPersonParams = () => ({ personId: 'rosa' });
const getChannelParams = () => ({ channelId: FAMILY_CHANNEL_ID });

/**
 * By route name, a function from `{family, uid}` (the sample family and its admin's id) to the route's params. A route
 * that is not listed takes no params.
 */
const SAMPLE_PARAMS = {
  Post: async ({ family }) => ({ postId: await findPostId(family) }),
  Report: async ({ family }) => ({ targetPath: `posts/${await findPostId(family)}` }),
  Thread: getChannelParams,
  ChatDetails: getChannelParams,
  Kinship: () => ({ toId: 'mei' }),
  Person: getPersonParams,
  PersonLinks: getPersonParams,
  EditPerson: getPersonParams,
  AddParents: () => ({ personId: 'yuki' }),
  AddPartner: getPersonParams,
  AddChild: getPersonParams,
  AddSibling: getPersonParams,
  Event: async ({ family }) => ({
    eventId: await findId(family, 'events', ({ title }) => title.startsWith('Reunion')),
  }),
  Task: async ({ family }) => ({
    taskId: await findId(family, 'tasks', ({ title }) => title.startsWith('Pick up')),
  }),
  Member: async ({ family }) => ({ memberId: await findMemberId(family) }),
  Invite: async ({ family }) => ({
    inviteId: await findId(family, 'invites', ({ status }) => status === 'open'),
  }),
  Household: () => ({ householdId: 'harbour' }),
  Album: async ({ family }) => ({
    albumId: await findId(family, 'albums', ({ title }) => title.startsWith('Summer')),
  }),
  Digest: async ({ family, uid }) => ({
    digestId: await findId(family, 'digests', ({ memberId }) => memberId === uid),
  }),
  Ticket: async ({ family, uid }) => ({
    ticketId: await findId(family, 'helpTickets', ({ memberId }) => memberId === uid),
  }),
  GedcomImport: async ({ family }) => ({ importId: await findId(family, 'imports') }),
  GroupInvites: async ({ family, uid }) => ({
    importId: await findId(family, `members/${uid}/groupImports`),
  }),
  NewStory: getPersonParams,
  Story: async ({ family }) => ({
    storyId: await findId(family, 'stories', ({ status }) => status === 'published'),
  }),
  StoryConsent: async ({ family }) => ({
    storyId: await findId(family, 'stories', ({ personId }) => personId === 'elena'),
  }),
};

/** Returns the params that open `routeName` on the sample family, or undefined if it takes none. */
export const getSampleParams = async (routeName, sample) => SAMPLE_PARAMS[routeName]?.(sample);

/** Returns a handle on the running app's navigation container. */
export const getNavigationHandle = (page) =>
  page.evaluateHandle(() => {
    const root = document.getElementById('root');
    const containerKey = Object.keys(root).find((key) => key.startsWith('__reactContainer'));
    const fibers = [root[containerKey].stateNode.current];
    for (const { memoizedProps, child, sibling } of fibers) {
      if (memoizedProps?.value?.getRootState) return memoizedProps.value;
      fibers.push(...[child, sibling].filter(Boolean));
    }
    throw new Error('The page has no navigation container.');
  });

/** Returns `{name, isTab}` for every route that is registered at the page's current sign-in stage. */
export const listRoutes = (navigationHandle) =>
  navigationHandle.evaluate((navigation) => {
    const { routeNames, routes } = navigation.getRootState();
    const tabNames = routes[0].state?.routeNames ?? [];
    return [
      ...tabNames.map((name) => ({ name, isTab: true })),
      ...routeNames.filter((name) => name !== 'Home').map((name) => ({ name, isTab: false })),
    ];
  });

/** Opens `route` (`{name, isTab, params}`) above the stack's first screen, and closes every other screen. */
export const openRoute = (navigationHandle, route) =>
  navigationHandle.evaluate(async (navigation, { name, isTab, params }) => {
    if (navigation.getRootState().index > 0) navigation.dispatch({ type: 'POP_TO_TOP' });
    if (isTab) navigation.navigate('Home', { screen: name });
    else navigation.navigate(name, params);
    // Two frames: React commits the new screen before the first, and reports its layout before the second.
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, route);
