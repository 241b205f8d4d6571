import { createSupportApi } from './src/api.js';
import { startSupportDesk } from './src/startSupportDesk.js';

// scripts/buildSupport.js replaces both values at build time.
const firebaseConfig = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
};

startSupportDesk(createSupportApi(firebaseConfig));
