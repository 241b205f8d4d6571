import * as logger from 'firebase-functions/logger';
import { Refusal } from '@porchlight/core/refusal';

/** The values of the settings that a feature needs. Without one, the log names it and the person is told. */
export function settingsFor(feature, env, names) {
  const missing = names.filter((name) => !env[name]);
  if (missing.length === 0) return names.map((name) => env[name]);
  logger.error(`The ${feature} service needs these settings: ${missing.join(', ')}.`);
  throw new Refusal('notSetUp', { feature });
}

/** Throws unless an outside service answered with success. */
export function expectSuccess(service, response) {
  if (!response.ok) throw new Error(`The ${service} answered ${response.status}.`);
  return response;
}
