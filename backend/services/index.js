import { createAi } from './ai.js';
import { createMail } from './mail.js';
import { createObjects } from './objects.js';
import { createPush } from './push.js';
import { createReceipts } from './receipts.js';
import { createRelay } from './relay.js';
import { logMissingSettings, settingsFor } from './settings.js';
import { createSms } from './sms.js';

/** The production adapters, set up from environment variables. Each file describes its interface. */
export const createServices = (env) => ({
  ai: createAi(env),
  mail: createMail(env),
  objects: createObjects(env),
  push: createPush(env),
  receipts: createReceipts(env),
  relay: createRelay(env),
  sms: createSms(env),
  webUrl: () => settingsFor('link', env, ['WEB_URL'])[0],
});

/** Logs the settings that `env` lacks, then returns the adapters. A missing setting disables only its feature. */
export function createProductionServices(env) {
  logMissingSettings(env);
  return createServices(env);
}
