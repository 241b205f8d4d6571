import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en';

const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  // React shows every string as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

export const t = (key, values) => i18n.t(key, values);

/** The sentence for a refusal. Any other error is a fault of ours, so it is logged as well. */
export function explain(error) {
  const { reason, values } = error;
  if (!reason) console.error(error);
  return t([`refusal.${reason}`, 'refusal.unexpected'], {
    ...values,
    context: values?.permission ?? values?.feature,
  });
}
