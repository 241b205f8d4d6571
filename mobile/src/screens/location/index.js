import SharingBanner from './SharingBanner';
import TrackerConnector from './TrackerConnector';

export default {
  routes: [
    { name: 'Location', path: 'location', screen: () => require('./Location').default },
    { name: 'SavedPlaces', path: 'places', screen: () => require('./SavedPlaces').default },
    { name: 'SavedPlace', path: 'place/:placeId?', screen: () => require('./SavedPlace').default },
  ],
  Banner: SharingBanner,
  Companion: TrackerConnector,
};
