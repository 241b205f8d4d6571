export default {
  tab: { name: 'Wall', path: '', icon: 'home', screen: () => require('./Wall').default },
  routes: [
    { name: 'Compose', path: 'compose', screen: () => require('./Compose').default },
    { name: 'Post', path: 'post/:postId', screen: () => require('./PostPage').default },
  ],
};
