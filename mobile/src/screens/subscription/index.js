import EntitlementSync from './EntitlementSync';

export default {
  routes: [
    { name: 'Subscription', path: 'subscription', screen: () => require('./Subscription').default },
    { name: 'Paywall', path: 'upgrade', rises: true, screen: () => require('./Paywall').default },
  ],
  Companion: EntitlementSync,
};
