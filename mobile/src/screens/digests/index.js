export default {
  routes: [
    { name: 'Digests', path: 'digests', screen: () => require('./Digests').default },
    { name: 'Digest', path: 'digests/:digestId', screen: () => require('./Digest').default },
    { name: 'DigestSettings', path: 'settings/digest', screen: () => require('./DigestSettings').default },
  ],
};
