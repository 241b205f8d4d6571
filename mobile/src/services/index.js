import createApi from '../api';
import billing from './billing';
import createMapView from './map';
import createMediaStore from './mediaStore';
import createNotifier from './notifier';

// Expo fills these in at build time, and only where each is written out in full.
const REQUIRED = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_WEB_URL: process.env.EXPO_PUBLIC_WEB_URL,
  EXPO_PUBLIC_OPERATOR_CONTACT: process.env.EXPO_PUBLIC_OPERATOR_CONTACT,
};

export default function createServices() {
  const missing = Object.keys(REQUIRED).filter((name) => !REQUIRED[name]);
  if (missing.length > 0)
    throw new Error(`Porchlight was built without these settings: ${missing.join(', ')}.`);

  const api = createApi({
    apiKey: REQUIRED.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: REQUIRED.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  return {
    api,
    mediaStore: createMediaStore(api),
    notifier: createNotifier(api),
    billing,
    MapView: createMapView({
      apiKey: process.env.EXPO_PUBLIC_YANDEX_MAPS_API_KEY,
      pageUrl: process.env.EXPO_PUBLIC_MAP_PAGE_URL,
    }),
    settings: {
      webUrl: REQUIRED.EXPO_PUBLIC_WEB_URL,
      operatorContact: REQUIRED.EXPO_PUBLIC_OPERATOR_CONTACT,
    },
  };
}
