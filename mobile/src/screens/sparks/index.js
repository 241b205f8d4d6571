export default {
  routes: [
    { name: 'Sparks', path: 'sparks', screen: () => require('./Sparks').default },
    { name: 'NewSpark', path: 'sparks/new', rises: true, screen: () => require('./NewSpark').default },
  ],
};
