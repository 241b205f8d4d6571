import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { Refusal } from './refusal.js';
import { emailField } from './signIn.js';
import { visibleText } from './text.js';

/**
 * Reads an email address or phone number as people type or paste it. `region` is the country (such as "GB")
 * that a number without a calling code belongs to.
 */
export function readAddress(typed, region) {
  const text = visibleText(typed);
  if (text.includes('@')) {
    const email = emailField.safeParse(text);
    if (email.success) return { kind: 'email', value: email.data };
    throw new Refusal('badEmail');
  }
  const phone = parsePhoneNumberFromString(text.replace(/^\(\+/, '+('), region ?? undefined);
  if (phone?.isPossible()) return { kind: 'phone', value: phone.number };
  if (text.startsWith('00')) return readAddress(text.replace(/^00/, '+'));
  throw new Refusal(/\d{3}/.test(text) ? 'badPhone' : 'badAddress');
}
