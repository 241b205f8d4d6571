// A stage opens on the first of its routes.
export default {
  routes: [
    { name: 'Welcome', path: 'welcome', stages: ['signedOut'], screen: () => require('./FrontDoor').default },
    { name: 'SignIn', path: 'sign-in', stages: ['signedOut'], screen: () => require('./SignIn').default },
    { name: 'Begin', path: 'begin', stages: ['noFamily'], screen: () => require('./FoundOrJoin').default },
    {
      name: 'Found',
      path: 'new-family',
      stages: ['noFamily'],
      screen: () => require('./FoundFamily').default,
    },
    {
      name: 'Join',
      path: 'join/:code?',
      stages: ['signedOut', 'noFamily', 'member'],
      screen: () => require('./Join').default,
    },
  ],
};
