import { addressesFor } from '../addresses.js';

// Tests and benchmarks each have ports, a project and data of their own, so they can run beside `npm run dev`.
const SHIFTS = { dev: 0, test: 30, bench: 60 };

const { PORCHLIGHT_PORT = 8100, PORCHLIGHT_HOST, PORCHLIGHT_STACK: name = 'dev' } = process.env;

/** The stack that this process belongs to. */
export const stack = {
  name,
  ...addressesFor(Number(PORCHLIGHT_PORT) + SHIFTS[name], name === 'dev' ? PORCHLIGHT_HOST : undefined),
};

const at = (service) => `${stack.host}:${stack.ports[service]}`;

/** Stops each tool's habit of calling out: update checks, telemetry, discovery and the cloud metadata address. */
export const LOOPBACK_ONLY = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: at('server'),
  VSCODE_WEBHOOK_PORT: String(stack.ports.server),
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const EMULATOR_HOSTS = {
  GCLOUD_PROJECT: stack.projectId,
  FIRESTORE_EMULATOR_HOST: at('firestore'),
  FIREBASE_AUTH_EMULATOR_HOST: at('auth'),
};
