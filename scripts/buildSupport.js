import { inProject } from './paths.js';
import { buildSupportDesk } from './supportBundle.js';

const SETTING_NAMES = ['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FIREBASE_PROJECT_ID'];

const missingNames = SETTING_NAMES.filter((name) => !process.env[name]);
if (missingNames.length > 0) {
  console.error(`Missing environment variables: ${missingNames.join(', ')}.`);
  process.exit(1);
}

const settings = Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name]]));
await buildSupportDesk('support', inProject('support/dist'), settings);
