export default {
  routes: [
    { name: 'DownloadData', path: 'settings/download', screen: () => require('./DownloadData').default },
    { name: 'LeaveFamily', path: 'settings/leave', screen: () => require('./LeaveFamily').default },
    {
      name: 'DeleteAccount',
      path: 'delete-account',
      stages: ['signedOut', 'noFamily', 'member'],
      persistsAcrossStages: true,
      screen: () => require('./DeleteAccount').default,
    },
  ],
};
