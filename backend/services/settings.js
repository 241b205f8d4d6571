import * as logger from 'firebase-functions/logger';
import { Refusal } from '@porchlight/core/refusal';

export const REQUIRED_SETTINGS_BY_FEATURE = {
  ai: ['AI_CHAT_URL', 'AI_CHAT_MODEL', 'AI_TRANSCRIPTION_URL'],
  link: ['WEB_URL'],
  mail: ['SMTP_URL', 'MAIL_FROM'],
  media: ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  push: ['PUSH_URL'],
  relay: ['TURN_URLS', 'TURN_SECRET'],
  sms: ['SMS_URL', 'SMS_TOKEN'],
};

/** Calls `logWarning` once for each feature that has a required setting unset or empty in `env`. */
export function logMissingSettings(env, logWarning = logger.warn) {
  for (const [feature, names] of Object.entries(REQUIRED_SETTINGS_BY_FEATURE)) {
    const missingNames = names.filter((name) => !env[name]);
    if (missingNames.length > 0) logWarning(`Missing settings for "${feature}": ${missingNames.join(', ')}.`);
  }
}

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
