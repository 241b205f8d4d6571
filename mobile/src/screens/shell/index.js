import RefusedBanner from './RefusedBanner';

export default {
  routes: [
    {
      name: 'Unsent',
      path: 'unsent',
      stages: ['member', 'noFamily'],
      screen: () => require('./Unsent').default,
    },
  ],
  Banner: RefusedBanner,
};
