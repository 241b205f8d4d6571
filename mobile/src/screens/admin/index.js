export default {
  routes: [
    { name: 'Members', path: 'members', screen: () => require('./Members').default },
    { name: 'Member', path: 'members/:memberId', screen: () => require('./MemberDetail').default },
    { name: 'Invites', path: 'invites', screen: () => require('./Invites').default },
    { name: 'Invite', path: 'invites/:inviteId', screen: () => require('./InviteDetail').default },
    { name: 'Households', path: 'households', screen: () => require('./Households').default },
    {
      name: 'Household',
      path: 'households/:householdId',
      screen: () => require('./HouseholdDetail').default,
    },
    { name: 'AdminLog', path: 'admin-log', screen: () => require('./AdminLog').default },
  ],
};
