import PlanPrefetcher from './PlanPrefetcher';

export default {
  Companion: PlanPrefetcher,
  tab: { name: 'Plan', path: 'plan', icon: 'calendar', screen: () => require('./PlanScreen').default },
  routes: [
    { name: 'Event', path: 'event/:eventId', screen: () => require('./EventScreen').default },
    { name: 'Task', path: 'task/:taskId', screen: () => require('./TaskScreen').default },
  ],
};
