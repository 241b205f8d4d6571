const ALL_STAGES = ['signedOut', 'noFamily', 'member'];

export default {
  routes: [
    { name: 'Help', path: 'help', screen: () => require('./Help').default },
    { name: 'NewQuestion', path: 'help/new', screen: () => require('./NewQuestion').default },
    { name: 'Ticket', path: 'help/question/:ticketId', screen: () => require('./Ticket').default },
    { name: 'Report', path: 'report', screen: () => require('./ReportForm').default },
    { name: 'Reports', path: 'reports', screen: () => require('./Reports').default },
    { name: 'BlockedMembers', path: 'blocked', screen: () => require('./BlockedMembers').default },
    { name: 'Terms', path: 'terms', stages: ALL_STAGES, screen: () => require('./LegalPage').Terms },
    {
      name: 'PrivacyPolicy',
      path: 'privacy-policy',
      stages: ALL_STAGES,
      screen: () => require('./LegalPage').PrivacyPolicy,
    },
  ],
};
