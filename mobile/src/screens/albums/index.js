export default {
  routes: [
    { name: 'Albums', path: 'albums', screen: () => require('./Albums').default },
    { name: 'OwnAlbumItems', path: 'albums/mine', screen: () => require('./OwnAlbumItems').default },
    { name: 'Album', path: 'album/:albumId', screen: () => require('./AlbumPage').default },
  ],
};
