export default {
  routes: [{ name: 'Ask', path: 'ask', screen: () => require('./Ask').default }],
};
