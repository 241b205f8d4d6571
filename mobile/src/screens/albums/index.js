export default {
  routes: [
    { name: 'Albums', path: 'albums', screen: () => require('./Albums').default },
    { name: 'Album', path: 'album/:albumId', screen: () => require('./AlbumPage').default },
  ],
};
