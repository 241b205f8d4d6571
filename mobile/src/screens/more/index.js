export default {
  tab: { name: 'More', path: 'more', icon: 'grid', screen: () => require('./More').default },
  routes: [
    { name: 'Settings', path: 'settings', screen: () => require('./Settings').default },
    { name: 'Profile', path: 'settings/profile', screen: () => require('./Profile').default },
    { name: 'Password', path: 'settings/password', screen: () => require('./Password').default },
    { name: 'Appearance', path: 'settings/appearance', screen: () => require('./Appearance').default },
    { name: 'Privacy', path: 'settings/privacy', screen: () => require('./Privacy').default },
  ],
};
