import AlertsCompanion from './AlertsCompanion';

export default {
  routes: [
    { name: 'Alerts', path: 'alerts', screen: () => require('./Alerts').default },
    {
      name: 'NotificationSettings',
      path: 'settings/notifications',
      screen: () => require('./NotificationSettings').default,
    },
  ],
  Companion: AlertsCompanion,
};
